import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { QueryContent } from '../../../components/QueryContent';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ShiftTypeDot } from '../../../components/shifts/ShiftTypeDot';
import { ROUTES } from '../../../config/routes';
import { useShiftTypes } from '../../../hooks/calendar/useShiftTypes';
import { formatTimeRange } from '../shiftText';

export const ShiftTypesScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const query = useShiftTypes();
    const openEditor = typeId => navigation.navigate(ROUTES.SHIFT_TYPE_EDITOR, { typeId });

    const renderRow = type => {
        const timeRange = formatTimeRange({ start: type.defaultStart, end: type.defaultEnd });
        return (
            <ListRow
                key={type.id}
                leading={<ShiftTypeDot color={type.color} size={14} />}
                title={type.name}
                subtitle={`${timeRange} · ${t(`calendar.categories.${type.countsAs}.name`)}`}
                onPress={() => openEditor(type.id)}
            />
        );
    };

    return (
        <ScreenLayout
            footer={<Button icon="plus" label={t('calendar.types.add')} onPress={() => openEditor()} />}
        >
            <QueryContent query={query}>
                {types => (
                    <>
                        <ListSection>{types.filter(type => !type.isArchived).map(renderRow)}</ListSection>
                        {types.some(type => type.isArchived) && (
                            <ListSection
                                title={t('calendar.types.archive')}
                                note={t('calendar.types.archiveNote')}
                            >
                                {types.filter(type => type.isArchived).map(renderRow)}
                            </ListSection>
                        )}
                    </>
                )}
            </QueryContent>
        </ScreenLayout>
    );
};
