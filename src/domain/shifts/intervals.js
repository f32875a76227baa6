// Set operations on half-open intervals, each { startMinute, endMinute }.
import { sumBy } from '../../utils/collections';

export const getIntervalMinutes = ({ startMinute, endMinute }) => endMinute - startMinute;

export const sumIntervalMinutes = intervals => sumBy(intervals, getIntervalMinutes);

/** Joins intervals that overlap or touch. The result is sorted and disjoint. */
export const mergeIntervals = intervals => {
    const merged = [];
    for (const interval of [...intervals].sort((first, second) => first.startMinute - second.startMinute)) {
        const previous = merged[merged.length - 1];
        if (previous && interval.startMinute <= previous.endMinute) {
            previous.endMinute = Math.max(previous.endMinute, interval.endMinute);
        } else {
            merged.push({ ...interval });
        }
    }
    return merged;
};

const subtractInterval = (interval, removed) =>
    [
        { startMinute: interval.startMinute, endMinute: Math.min(interval.endMinute, removed.startMinute) },
        { startMinute: Math.max(interval.startMinute, removed.endMinute), endMinute: interval.endMinute },
    ].filter(part => getIntervalMinutes(part) > 0);

/** Returns the parts of `intervals` that none of `removedIntervals` covers. */
export const subtractIntervals = (intervals, removedIntervals) =>
    removedIntervals.reduce(
        (remaining, removed) => remaining.flatMap(interval => subtractInterval(interval, removed)),
        intervals,
    );
