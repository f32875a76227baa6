import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { listSalaryItems, listSalaryMonths } from '../../database/salaryRepository';
import { getSalaryMonthLimit } from '../../domain/freeLimits';
import { lockOlderMonths } from '../../domain/salary/salaryHistory';
import { useIsPremium } from '../usePremiumGate';

/** A query for every salary month, newest first. A locked month has isLocked and no amounts. */
export const useSalaryHistory = () => {
    const { database } = useServices();
    const unlockedCount = getSalaryMonthLimit(useIsPremium());
    return useQuery({
        queryKey: [QUERY_SCOPES.SALARY, 'months'],
        queryFn: () => listSalaryMonths(database),
        // The limit is not part of the key, so a purchase does not put an open editor back into its loading state.
        select: useCallback(salaryMonths => lockOlderMonths(salaryMonths, unlockedCount), [unlockedCount]),
    });
};

/** A query for the items of a record from useSalaryHistory. It is empty when salaryMonth is undefined or locked. */
export const useSalaryItems = salaryMonth => {
    const { database } = useServices();
    const monthId = salaryMonth && !salaryMonth.isLocked ? salaryMonth.id : null;
    return useQuery({
        queryKey: [QUERY_SCOPES.SALARY, 'items', monthId],
        queryFn: () => (monthId ? listSalaryItems(database, monthId) : []),
    });
};
