import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ROUTES } from '../../config/routes';
import { DeleteRangeForm } from './DeleteRangeForm';
import { PatternRunsRow } from './patterns/PatternRunsRow';

export const CalendarLinks = memo(({ month, hasEntries }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
    const closeDeleteSheet = () => setIsDeleteSheetVisible(false);

    return (
        <>
            <ListSection>
                <PatternRunsRow />
                <ListRow
                    icon="palette-outline"
                    title={t('calendar.types.title')}
                    onPress={() => navigation.navigate(ROUTES.SHIFT_TYPES)}
                />
                {hasEntries && (
                    <ListRow
                        icon="calendar-remove-outline"
                        title={t('calendar.deleteRange.title')}
                        onPress={() => setIsDeleteSheetVisible(true)}
                    />
                )}
            </ListSection>
            <BottomSheet
                isVisible={isDeleteSheetVisible}
                title={t('calendar.deleteRange.title')}
                subtitle={t('calendar.deleteRange.summary')}
                onClose={closeDeleteSheet}
            >
                <DeleteRangeForm month={month} onDeleted={closeDeleteSheet} />
            </BottomSheet>
        </>
    );
});
