// Public holidays under law 2429. An eve is a working day until 13:00 and a bayram after it.
import holidays from '../data/holidays.json';
import { addDays, getYear, isWeekend, listDates } from '../utils/dates';

const holidaysByYear = new Map();

const listHolidayPeriods = year => [
    ...holidays.fixed.map(({ monthDay, ...holiday }) => ({
        ...holiday,
        startDate: `${year}-${monthDay}`,
        endDate: `${year}-${monthDay}`,
    })),
    ...holidays.religious.map(holiday => ({ ...holiday, isBayram: true, hasEve: true })),
];

const buildHolidaysByDate = year => {
    const periods = listHolidayPeriods(year);
    const eves = periods
        .filter(period => period.hasEve)
        .map(({ key, startDate }) => [addDays(startDate, -1), { key, isBayram: true, isEve: true }]);
    const fullDays = periods.flatMap(({ key, isBayram, startDate, endDate }) =>
        listDates(startDate, endDate).map(date => [date, { key, isBayram, isEve: false }]),
    );
    // A later pair replaces an earlier one, so a full day takes precedence over an eve on the same date.
    return new Map([...eves, ...fullDays]);
};

/** Returns { key, isBayram, isEve }, or null on an ordinary day. */
export const getHoliday = date => {
    const year = getYear(date);
    if (!holidaysByYear.has(year)) {
        holidaysByYear.set(year, buildHolidaysByDate(year));
    }
    return holidaysByYear.get(year).get(date) ?? null;
};

/** False for a year whose Ramazan and Kurban dates are not bundled. */
export const hasReligiousHolidayDates = year =>
    holidays.religious.some(holiday => getYear(holiday.startDate) === year);

export const isFullHoliday = date => getHoliday(date)?.isEve === false;

export const isWorkingDay = date => !isWeekend(date) && !isFullHoliday(date);
