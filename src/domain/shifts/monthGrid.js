import { splitIntoChunks } from '../../utils/collections';
import { getFirstDate, getLastDate, getWeekday, listDates } from '../../utils/dates';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the weeks of `month`, each seven dates from Monday to Sunday. A day of another month is null. */
export const buildMonthGrid = month => {
    const firstDate = getFirstDate(month);
    const lastDate = getLastDate(month);
    const cells = [
        ...Array(getWeekday(firstDate) - 1).fill(null),
        ...listDates(firstDate, lastDate),
        ...Array(WEEKDAYS.length - getWeekday(lastDate)).fill(null),
    ];
    return splitIntoChunks(cells, WEEKDAYS.length);
};
