// Public holidays under law 2429. An eve is a working day until 13:00 and a bayram after it.
import holidays from '../data/holidays.json';
import { addDays, getYear, isWeekend, listDates } from '../utils/dates';

// Any year serves to find the day before a fixed holiday.
const REFERENCE_YEAR = 2000;

const getMonthDay = date => date.slice(5);

/** Lists [date, holiday] pairs for the days of a holiday and for its eve. */
const listHolidayDays = ({ key, isBayram, hasEve, startDate, endDate }) => [
    ...(hasEve ? [[addDays(startDate, -1), { key, isBayram, isEve: true }]] : []),
    ...listDates(startDate, endDate).map(date => [date, { key, isBayram, isEve: false }]),
];

const fixedHolidaysByMonthDay = new Map(
    holidays.fixed
        .flatMap(({ monthDay, ...holiday }) => {
            const date = `${REFERENCE_YEAR}-${monthDay}`;
            return listHolidayDays({ ...holiday, startDate: date, endDate: date });
        })
        .map(([date, holiday]) => [getMonthDay(date), holiday]),
);

const religiousHolidaysByDate = new Map(
    holidays.religious.flatMap(holiday => listHolidayDays({ ...holiday, isBayram: true, hasEve: true })),
);

/** Returns { key, isBayram, isEve }, or null on an ordinary day. A full day takes precedence over an eve. */
export const getHoliday = date => {
    const matches = [
        religiousHolidaysByDate.get(date),
        fixedHolidaysByMonthDay.get(getMonthDay(date)),
    ].filter(Boolean);
    return matches.find(holiday => !holiday.isEve) ?? matches[0] ?? null;
};

/** False for a year whose Ramazan and Kurban dates are not bundled. */
export const hasReligiousHolidayDates = year =>
    holidays.religious.some(holiday => getYear(holiday.startDate) === year);

export const isFullHoliday = date => getHoliday(date)?.isEve === false;

export const isWorkingDay = date => !isWeekend(date) && !isFullHoliday(date);
