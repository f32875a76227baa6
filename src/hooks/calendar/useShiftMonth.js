import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { listLeaves } from '../../database/leaveRepository';
import { listShiftEntries } from '../../database/shiftRepository';
import { listShiftTypes } from '../../database/shiftTypeRepository';
import { getPayProfile } from '../../domain/profile';
import { getSummaryDateRange, summarizeMonth } from '../../domain/shifts/monthSummary';
import { filterByMonth } from '../../domain/shifts/payableHours';
import { attachShiftTypes } from '../../domain/shifts/shiftTypes';
import { groupBy } from '../../utils/collections';
import { addMonths, getFirstDate, getLastDate } from '../../utils/dates';

// Leaves the frames after a change to the month on screen.
const PREFETCH_DELAY_MS = 150;

const loadMonthRecords = async (database, month) => {
    const { startDate, endDate } = getSummaryDateRange(month);
    const [entries, types, leaves] = await Promise.all([
        listShiftEntries(database, startDate, endDate),
        listShiftTypes(database),
        listLeaves(database, getFirstDate(month), getLastDate(month)),
    ]);
    return { month, entries: attachShiftTypes(entries, types), types, leaves };
};

const buildShiftMonth = (records, settings) => {
    const entries = filterByMonth(records.entries, records.month);
    return {
        ...records,
        entries,
        // The query's structural sharing keeps the array of an unchanged date identical, so its cell does not render.
        entriesByDate: Object.fromEntries(groupBy(entries, entry => entry.date)),
        summary: summarizeMonth({ ...records, payProfile: getPayProfile(settings) }),
    };
};

const buildMonthQuery = (database, month) => ({
    queryKey: [QUERY_SCOPES.CALENDAR, 'month', month],
    queryFn: () => loadMonthRecords(database, month),
});

/**
 * A query of { month, entries, entriesByDate, types, leaves, summary }. Each entry has its `type`, and `summary`
 * is the result of summarizeMonth for the current Profile.
 */
export const useShiftMonth = (month, queryOptions) => {
    const { database } = useServices();
    const settings = useSettings();
    return useQuery({
        ...buildMonthQuery(database, month),
        select: useCallback(records => buildShiftMonth(records, settings), [settings]),
        ...queryOptions,
    });
};

/** Loads the months before and after each new `shiftMonth`, so that stepping to one takes a single render. */
export const usePrefetchAdjacentMonths = shiftMonth => {
    const { database } = useServices();
    const queryClient = useQueryClient();

    useEffect(() => {
        if (!shiftMonth) {
            return undefined;
        }
        const timer = setTimeout(() => {
            for (const step of [-1, 1]) {
                queryClient.prefetchQuery(buildMonthQuery(database, addMonths(shiftMonth.month, step)));
            }
        }, PREFETCH_DELAY_MS);
        return () => clearTimeout(timer);
    }, [database, queryClient, shiftMonth]);
};
