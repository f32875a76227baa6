import { sumBy } from '../../utils/collections';
import { MINUTES_PER_HOUR, getFirstDate, getLastDate, listDates } from '../../utils/dates';
import { getHoliday, isWorkingDay } from '../holidays';
import { findLeaveOnDate } from '../leave/leaveDays';

const WORKING_DAY_MINUTES = 8 * MINUTES_PER_HOUR;
const EVE_MINUTES = 5 * MINUTES_PER_HOUR;

/** Returns the normal working time of `month`, less public holidays and the days of `leaves`. */
export const getRequiredMinutes = (month, leaves) => {
    const workingDates = listDates(getFirstDate(month), getLastDate(month)).filter(
        date => isWorkingDay(date) && !findLeaveOnDate(leaves, date),
    );
    return sumBy(workingDates, date => (getHoliday(date)?.isEve ? EVE_MINUTES : WORKING_DAY_MINUTES));
};
