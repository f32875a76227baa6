import { findOverlappingEntries } from '../../domain/shifts/shiftTime';
import { addDays } from '../../utils/dates';
import { useRangeEntries } from './useRangeQueries';

/** Returns the stored entries that overlap `entry`, which may be undefined. */
export const useOverlappingEntries = entry => {
    // An entry lasts at most 24 hours, so only the adjacent dates can overlap it.
    const nearbyRange = entry && { startDate: addDays(entry.date, -1), endDate: addDays(entry.date, 1) };
    const { data: nearbyEntries } = useRangeEntries(nearbyRange);
    return nearbyEntries ? findOverlappingEntries(entry, nearbyEntries) : [];
};
