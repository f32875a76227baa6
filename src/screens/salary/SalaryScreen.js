import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { HeaderAction } from '../../components/HeaderAction';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ROUTES } from '../../config/routes';
import { PREMIUM_FEATURES } from '../../domain/freeLimits';
import { useSalaryHistory } from '../../hooks/salary/useSalaryHistory';
import { useShareSalaryCsv } from '../../hooks/salary/useShareSalaryCsv';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { SalaryMonthList } from './SalaryMonthList';

export const SalaryScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const historyQuery = useSalaryHistory();
    const shareCsv = useShareSalaryCsv();
    const { runWithPremium } = usePremiumGate();
    const hasMonths = historyQuery.data?.length > 0;
    const addAction = {
        label: t('salary.addMonth'),
        onPress: () => navigation.navigate(ROUTES.SALARY_MONTH_EDITOR),
    };

    return (
        <ScreenLayout isScrollable={!hasMonths}>
            {hasMonths && (
                <HeaderAction
                    icon="export-variant"
                    label={t('salary.csv.share')}
                    onPress={() => runWithPremium(PREMIUM_FEATURES.SALARY_CSV, shareCsv)}
                />
            )}
            <QueryContent query={historyQuery}>
                {history =>
                    hasMonths ? (
                        <SalaryMonthList history={history} addAction={addAction} />
                    ) : (
                        <EmptyState
                            icon="wallet-outline"
                            title={t('salary.empty.title')}
                            message={t('salary.empty.message')}
                            action={{ ...addAction, icon: 'plus' }}
                        />
                    )
                }
            </QueryContent>
        </ScreenLayout>
    );
};
