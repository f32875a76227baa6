// Dates ('2026-11-01'), months ('2026-11') and times ('08:00') are local wall-clock strings. They sort and
// compare as text, and only calendar arithmetic is applied to them, so a time zone or DST change moves nothing.
import { addDays as addCalendarDays } from 'date-fns/addDays';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

// The range that the date pickers offer.
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2100-12-31';

const padNumber = (number, length = 2) => String(number).padStart(length, '0');

export const getMonth = date => date.slice(0, 7);

export const getYear = dateOrMonth => Number(dateOrMonth.slice(0, 4));

export const getMonthNumber = dateOrMonth => Number(dateOrMonth.slice(5, 7));

export const getDayOfMonth = date => Number(date.slice(8, 10));

/** Converts a date or month string to a local Date at noon, which no DST transition moves to another day. */
export const toLocalDate = dateOrMonth =>
    new Date(getYear(dateOrMonth), getMonthNumber(dateOrMonth) - 1, getDayOfMonth(dateOrMonth) || 1, 12);

export const toDateString = localDate =>
    `${padNumber(localDate.getFullYear(), 4)}-${padNumber(localDate.getMonth() + 1)}-${padNumber(localDate.getDate())}`;

/** Returns the local date of an ISO 8601 timestamp. */
export const getTimestampDate = timestamp => toDateString(new Date(timestamp));

export const isValidDate = text =>
    /^\d{4}-\d{2}-\d{2}$/.test(text) && toDateString(toLocalDate(text)) === text;

export const buildMonth = (year, monthNumber) => `${year}-${padNumber(monthNumber)}`;

export const addDays = (date, dayCount) => toDateString(addCalendarDays(toLocalDate(date), dayCount));

/** Clamps to the end of a shorter month: one month after 31 January is the last day of February. */
export const addMonthsToDate = (date, monthCount) =>
    toDateString(addCalendarMonths(toLocalDate(date), monthCount));

export const addMonths = (month, monthCount) => getMonth(addMonthsToDate(month, monthCount));

/** Returns endDate minus startDate in days; equal dates give 0. */
export const countDaysBetween = (startDate, endDate) =>
    differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));

/** Counts the days of a range, both ends included. */
export const countRangeDays = ({ startDate, endDate }) => countDaysBetween(startDate, endDate) + 1;

export const getFirstDate = month => `${month}-01`;

export const getLastDate = month => `${month}-${getDaysInMonth(toLocalDate(month))}`;

/** Returns 1 for Monday through 7 for Sunday. */
export const getWeekday = date => getISODay(toLocalDate(date));

export const isWeekend = date => getWeekday(date) >= 6;

export const getWeekStartDate = date => addDays(date, 1 - getWeekday(date));

/** Lists the dates from startDate to endDate, both included. */
export const listDates = (startDate, endDate) =>
    Array.from({ length: countRangeDays({ startDate, endDate }) }, (_, index) => addDays(startDate, index));

/** True when two ranges, each { startDate, endDate } with both ends included, share a date. */
export const areRangesOverlapping = (first, second) =>
    first.startDate <= second.endDate && first.endDate >= second.startDate;

export const toMinuteOfDay = time => Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));

/** Converts minutes since midnight to a time; values past 24 hours wrap around. */
export const toTimeString = minuteOfDay =>
    `${padNumber(Math.floor(minuteOfDay / MINUTES_PER_HOUR) % 24)}:${padNumber(minuteOfDay % MINUTES_PER_HOUR)}`;

export const getLocalTime = localDate =>
    toTimeString(localDate.getHours() * MINUTES_PER_HOUR + localDate.getMinutes());
