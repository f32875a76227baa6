import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { listLeaves } from '../../database/leaveRepository';
import { listShiftEntries } from '../../database/shiftRepository';

/** A query of the entries that start in `range`, { startDate, endDate }. It does not run while `range` is null. */
export const useRangeEntries = range => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.CALENDAR, 'rangeEntries', range?.startDate, range?.endDate],
        queryFn: () => listShiftEntries(database, range.startDate, range.endDate),
        enabled: Boolean(range),
    });
};

/** A query of the leaves that have a day in a range. It keeps the previous range's leaves while it loads. */
export const useRangeLeaves = ({ startDate, endDate }) => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.LEAVES, 'range', startDate, endDate],
        queryFn: () => listLeaves(database, startDate, endDate),
        placeholderData: keepPreviousData,
    });
};
