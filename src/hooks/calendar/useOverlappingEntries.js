import { useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { listShiftEntries } from '../../database/shiftRepository';
import { findOverlappingEntries } from '../../domain/shifts/shiftTime';
import { addDays } from '../../utils/dates';

/** Returns the stored entries that overlap `entry`, which may be null. */
export const useOverlappingEntries = entry => {
    const { database } = useServices();
    const date = entry?.date;
    // An entry lasts at most 24 hours, so only the adjacent dates can overlap it.
    const { data: nearbyEntries } = useQuery({
        queryKey: [QUERY_SCOPES.CALENDAR, 'nearbyEntries', date],
        queryFn: () => listShiftEntries(database, addDays(date, -1), addDays(date, 1)),
        enabled: Boolean(date),
    });
    return nearbyEntries ? findOverlappingEntries(entry, nearbyEntries) : [];
};
