import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import {
    deleteOvertimeEntry,
    findOvertimeRate,
    listOvertimeEntries,
    saveOvertimeEntry,
    updateOvertimeRate,
} from '../../database/overtimeRepository';
import { summarizeOvertime } from '../../domain/pay/overtime';
import { useDatabaseMutation } from '../useDatabaseMutation';

const SCOPE = QUERY_SCOPES.OVERTIME;

/**
 * A query whose data is { month, entries, totalMinutes, hourlyRateKurus }. A month without entries has the last
 * earlier rate, or null. While another month loads, the data and its `month` stay those of the previous one.
 */
export const useOvertimeMonth = month => {
    const { database } = useServices();
    return useQuery({
        queryKey: [SCOPE, month],
        queryFn: async () => {
            const entries = await listOvertimeEntries(database, month);
            const hourlyRateKurus = await findOvertimeRate(database, month);
            return { month, entries, totalMinutes: summarizeOvertime(entries).totalMinutes, hourlyRateKurus };
        },
        placeholderData: keepPreviousData,
    });
};

/** Returns save(entry). An entry without an id is new. */
export const useSaveOvertimeEntry = () =>
    useDatabaseMutation([SCOPE], ({ database, createId }, entry) =>
        saveOvertimeEntry(database, { ...entry, id: entry.id ?? createId() }),
    );

export const useDeleteOvertimeEntry = () =>
    useDatabaseMutation([SCOPE], ({ database }, id) => deleteOvertimeEntry(database, id));

export const useUpdateOvertimeRate = () =>
    useDatabaseMutation([SCOPE], ({ database }, month, hourlyRateKurus) =>
        updateOvertimeRate(database, month, hourlyRateKurus),
    );
