import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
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

// Delays prefetching until the visible month has rendered.
const PREFETCH_DELAY_MS = 150;

const loadMonthRecords = async (database, month) => {
    const { startDate, endDate } = getSummaryDateRange(month);
    const [rows, types, leaves] = await Promise.all([
        listShiftEntries(database, startDate, endDate),
        listShiftTypes(database),
        listLeaves(database, getFirstDate(month), getLastDate(month)),
    ]);
    const summaryEntries = attachShiftTypes(rows, types);
    const entries = filterByMonth(summaryEntries, month);
    // The query's structural sharing keeps the array of an unchanged date identical, so its cell does not render.
    const entriesByDate = Object.fromEntries(groupBy(entries, entry => entry.date));
    return { month, entries, entriesByDate, summaryEntries, types, leaves };
};

/** Returns the result of summarizeMonth for the data of useMonthRecords. */
export const summarizeRecords = ({ month, summaryEntries, types, leaves }, settings) =>
    summarizeMonth({ month, entries: summaryEntries, types, leaves, payProfile: getPayProfile(settings) });

const buildMonthQuery = (database, month) => ({
    queryKey: [QUERY_SCOPES.CALENDAR, 'month', month],
    queryFn: () => loadMonthRecords(database, month),
});

/**
 * A query of { month, entries, entriesByDate, summaryEntries, types, leaves }. Each entry has its `type`, and
 * summaryEntries includes the adjacent days. While another month loads, the data stays that of the previous one.
 */
export const useMonthRecords = month => {
    const { database } = useServices();
    return useQuery({ ...buildMonthQuery(database, month), placeholderData: keepPreviousData });
};

/** A query of the data of useMonthRecords, with its `summary` for the current Profile. */
export const useShiftMonth = month => {
    const { database } = useServices();
    const settings = useSettings();
    return useQuery({
        ...buildMonthQuery(database, month),
        select: useCallback(
            records => ({ ...records, summary: summarizeRecords(records, settings) }),
            [settings],
        ),
    });
};

/** Loads the adjacent months whenever `records` changes, so that stepping to one takes a single render. */
export const usePrefetchAdjacentMonths = records => {
    const { database } = useServices();
    const queryClient = useQueryClient();

    useEffect(() => {
        if (!records) {
            return undefined;
        }
        const timer = setTimeout(() => {
            for (const step of [-1, 1]) {
                queryClient.prefetchQuery(buildMonthQuery(database, addMonths(records.month, step)));
            }
        }, PREFETCH_DELAY_MS);
        return () => clearTimeout(timer);
    }, [database, queryClient, records]);
};
