import { useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { countPatternRuns, getLastCustomCycle, listPatternRuns } from '../../database/patternRepository';
import { listShiftEntries } from '../../database/shiftRepository';

export const usePatternRuns = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.CALENDAR, 'patternRuns'],
        queryFn: () => listPatternRuns(database),
        gcTime: 0,
    });
};

export const usePatternRunCount = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.CALENDAR, 'patternRunCount'],
        queryFn: () => countPatternRuns(database),
    });
};

/** The editor copies this cycle into its form once, so it is never served from an outdated cache. */
export const useLastCustomCycle = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.CALENDAR, 'lastCustomCycle'],
        queryFn: () => getLastCustomCycle(database),
        gcTime: 0,
    });
};

/** Returns a function that reads the entries of a range on demand, and resolves to null when the read fails. */
export const useReadRangeEntries = () => {
    const { database } = useServices();
    return ({ startDate, endDate }) => listShiftEntries(database, startDate, endDate).catch(() => null);
};
