import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { ROUTES } from '../../../config/routes';
import { useShiftTypes } from '../../../hooks/calendar/useShiftTypes';
import { useLastCustomCycle } from '../../../hooks/patterns/usePatternQueries';
import { PatternForm } from './PatternForm';

export const PatternEditorScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const typesQuery = useShiftTypes();
    const lastCustomCycleQuery = useLastCustomCycle();

    const renderEditor = types =>
        types.every(type => type.isArchived) ? (
            <EmptyState
                icon="palette-outline"
                title={t('patterns.noTypes.title')}
                message={t('patterns.noTypes.message')}
                action={{
                    label: t('patterns.noTypes.action'),
                    onPress: () => navigation.navigate(ROUTES.SHIFT_TYPES),
                }}
            />
        ) : (
            <QueryContent query={lastCustomCycleQuery}>
                {lastCustomCycle => <PatternForm types={types} lastCustomCycle={lastCustomCycle} />}
            </QueryContent>
        );

    return <QueryContent query={typesQuery}>{renderEditor}</QueryContent>;
};
