import { useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { countPatternRuns, getLastCustomCycle, listPatternRuns } from '../../database/patternRepository';

export const usePatternRuns = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.CALENDAR, 'patternRuns'],
        queryFn: () => listPatternRuns(database),
    });
};

export const usePatternRunCount = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.CALENDAR, 'patternRunCount'],
        queryFn: () => countPatternRuns(database),
    });
};

export const useLastCustomCycle = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.CALENDAR, 'lastCustomCycle'],
        queryFn: () => getLastCustomCycle(database),
    });
};
