import { sumBy } from '../../utils/collections';
import { MINUTES_PER_DAY, addDays, countDaysBetween, toMinuteOfDay } from '../../utils/dates';

// Intervals count wall-clock minutes from the start of this date, so every day has 24 hours in any time zone.
const ORIGIN_DATE = '2000-01-01';

/** An end at or before the start is on the next day. */
export const isOvernightShift = ({ start, end }) => end <= start;

export const getShiftMinutes = shift =>
    toMinuteOfDay(shift.end) - toMinuteOfDay(shift.start) + (isOvernightShift(shift) ? MINUTES_PER_DAY : 0);

export const sumShiftMinutes = entries => sumBy(entries, getShiftMinutes);

/** Returns the position of 00:00 on `date` on the time axis of getShiftInterval. */
export const getDayStartMinute = date => countDaysBetween(ORIGIN_DATE, date) * MINUTES_PER_DAY;

export const getDateAtMinute = minute => addDays(ORIGIN_DATE, Math.floor(minute / MINUTES_PER_DAY));

/** Returns the half-open interval { startMinute, endMinute } of an entry with { date, start, end }. */
export const getShiftInterval = entry => {
    const startMinute = getDayStartMinute(entry.date) + toMinuteOfDay(entry.start);
    return { startMinute, endMinute: startMinute + getShiftMinutes(entry) };
};

/** Returns the other entries that share at least a minute with `entry`. */
export const findOverlappingEntries = (entry, entries) => {
    const interval = getShiftInterval(entry);
    return entries.filter(other => {
        const { startMinute, endMinute } = getShiftInterval(other);
        return other.id !== entry.id && startMinute < interval.endMinute && interval.startMinute < endMinute;
    });
};
