import { useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { listSalaryMonths } from '../../database/salaryRepository';
import { getMonthlyChange } from '../../domain/salary/salaryHistory';

/**
 * A query whose data is null, or the newest month as { id, month, netKurus, isRaiseMonth, change }. `change` is
 * null for the only record; see utils/salaryFormat.js to show it. The two newest months are never locked.
 */
export const useLatestSalary = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.SALARY, 'latest'],
        queryFn: async () => {
            const history = await listSalaryMonths(database, 2);
            return history.length === 0 ? null : { ...history[0], change: getMonthlyChange(history, 0) };
        },
    });
};
