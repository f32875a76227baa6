import {
    addDays,
    addMonthsToDate,
    areRangesOverlapping,
    countRangeDays,
    getDayOfMonth,
    listDates,
} from '../../utils/dates';
import { findLeaveOnDate } from '../leave/leaveDays';

const MAX_RANGE_DAY_COUNT = 366;

/** What a run does with the entries that are already in its range. */
export const CONFLICT_MODES = { REPLACE: 'replace', KEEP: 'keep' };

/** Returns the last date of monthCount months. One month from 14 or 31 October ends on 13 or 30 November. */
export const getRangeEndDate = (startDate, monthCount) => {
    const nextStartDate = addMonthsToDate(startDate, monthCount);
    const isClamped = getDayOfMonth(nextStartDate) < getDayOfMonth(startDate);
    return isClamped ? nextStartDate : addDays(nextStartDate, -1);
};

/** Returns a field error (see fieldRules.js) for the end date, or null when the range is valid. */
export const findRangeError = range => {
    const dayCount = countRangeDays(range);
    if (dayCount < 1) {
        return { key: 'errors.endBeforeStart' };
    }
    if (dayCount > MAX_RANGE_DAY_COUNT) {
        return { key: 'patterns.errors.rangeTooLong', maximum: MAX_RANGE_DAY_COUNT, dayCount };
    }
    return null;
};

/**
 * Returns { date, shift, isOnLeave } for each date of the range, where startDate is the cycle's day at
 * startIndex. `shift` is null on a rest day and on leave; the cycle keeps advancing during leave.
 */
export const planPatternDays = ({ cycle, startIndex = 0, startDate, endDate }, leaves = []) =>
    listDates(startDate, endDate).map((date, dayIndex) => {
        const isOnLeave = Boolean(findLeaveOnDate(leaves, date));
        return { date, isOnLeave, shift: isOnLeave ? null : cycle[(startIndex + dayIndex) % cycle.length] };
    });

/** Returns { date, typeId, start, end } for each planned shift, except on the dates of keptEntries. */
export const listPlannedShifts = (plannedDays, keptEntries = []) => {
    const occupiedDates = new Set(keptEntries.map(entry => entry.date));
    return plannedDays
        .filter(({ date, shift }) => shift && !occupiedDates.has(date))
        .map(({ date, shift }) => ({ date, ...shift }));
};

/**
 * Returns the newest of `runs` that is newer than `run` and overlaps its range, or undefined. That run may have
 * replaced entries of `run`, so it must be undone first. `runs` is ordered newest first.
 */
export const findBlockingRun = (run, runs) =>
    runs.find(other => other.sequenceNumber > run.sequenceNumber && areRangesOverlapping(other, run));
