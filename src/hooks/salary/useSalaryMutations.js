import { QUERY_SCOPES } from '../../config/queryClient';
import { deleteSalaryMonth, saveSalaryMonth } from '../../database/salaryRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

/** A month without createdAt is new, and gets the current time. */
export const useSaveSalaryMonth = () =>
    useDatabaseMutation([QUERY_SCOPES.SALARY], ({ database, clock }, salaryMonth) =>
        saveSalaryMonth(database, {
            ...salaryMonth,
            createdAt: salaryMonth.createdAt ?? clock.now().toISOString(),
        }),
    );

export const useDeleteSalaryMonth = () =>
    useDatabaseMutation([QUERY_SCOPES.SALARY], ({ database }, id) => deleteSalaryMonth(database, id));
