import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { FREE_SALARY_MONTH_COUNT, PREMIUM_FEATURES } from '../../domain/freeLimits';
import { useSalaryHistory, useSalaryItems } from '../../hooks/salary/useSalaryHistory';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { formatMonth } from '../../utils/dateFormat';
import { DeleteMonthButton } from './DeleteMonthButton';

/**
 * Renders children({ history, salaryMonth, items }) for monthId, and otherwise the loading, error or locked
 * screen. Without monthId, salaryMonth is undefined and `items` is empty.
 */
export const SalaryMonthLoader = ({ monthId, children }) => {
    const { t } = useTranslation();
    const { openPaywall } = usePremiumGate();
    const historyQuery = useSalaryHistory();
    const salaryMonth = historyQuery.data?.find(record => record.id === monthId);
    const itemsQuery = useSalaryItems(salaryMonth);
    const unfinishedQuery = [historyQuery, itemsQuery].find(query => query.data === undefined);

    if (unfinishedQuery) {
        return (
            <ScreenLayout>
                <QueryContent query={unfinishedQuery} />
            </ScreenLayout>
        );
    }
    if (monthId && !salaryMonth) {
        // The month was deleted, and the screen is closing.
        return <ScreenLayout />;
    }
    if (salaryMonth?.isLocked) {
        return (
            <ScreenLayout footer={<DeleteMonthButton salaryMonth={salaryMonth} />}>
                <EmptyState
                    icon="lock-outline"
                    title={t('salary.locked.title', { month: formatMonth(salaryMonth.month) })}
                    message={t('salary.locked.message', { count: FREE_SALARY_MONTH_COUNT })}
                    action={{
                        label: t('salary.locked.unlock'),
                        onPress: () => openPaywall(PREMIUM_FEATURES.SALARY_HISTORY),
                    }}
                />
            </ScreenLayout>
        );
    }
    return children({ history: historyQuery.data, salaryMonth, items: itemsQuery.data });
};
