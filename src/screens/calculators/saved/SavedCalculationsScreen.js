import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ROUTES } from '../../../config/routes';
import { useSavedCalculations } from '../../../hooks/calculators/useSavedCalculations';
import { SavedCalculationList } from './SavedCalculationList';

export const SavedCalculationsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const query = useSavedCalculations();
    const loadNextPage = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
    const emptyState = (
        <EmptyState
            icon="bookmark-outline"
            title={t('savedCalculations.emptyTitle')}
            message={t('savedCalculations.emptyMessage')}
            action={{
                label: t('savedCalculations.openTools'),
                onPress: () => navigation.navigate(ROUTES.ALL_TOOLS),
            }}
        />
    );
    return (
        <ScreenLayout isScrollable={false}>
            <QueryContent query={query}>
                {rows =>
                    rows.length > 0 ? (
                        <SavedCalculationList rows={rows} onEndReached={loadNextPage} />
                    ) : (
                        emptyState
                    )
                }
            </QueryContent>
        </ScreenLayout>
    );
};
