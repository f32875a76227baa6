// Which days a leave covers, which of them are charged to the balance, and when work resumes.
import { addDays, isWeekend, listDates } from '../../utils/dates';
import { isFullHoliday, isWorkingDay } from '../holidays';

export const findLeaveOnDate = (leaves, date) =>
    leaves.find(leave => leave.startDate <= date && date <= leave.endDate);

/** Every day of an annual leave is charged, except a full public holiday that falls on a weekday. */
export const isChargedDate = date => !isFullHoliday(date) || isWeekend(date);

export const listChargedDates = ({ startDate, endDate }) =>
    listDates(startDate, endDate).filter(isChargedDate);

export const getNextWorkingDate = date => {
    let nextDate = addDays(date, 1);
    while (!isWorkingDay(nextDate)) {
        nextDate = addDays(nextDate, 1);
    }
    return nextDate;
};

const getLastChargedDate = (startDate, dayCount) => {
    let date = addDays(startDate, -1);
    let chargedDayCount = 0;
    while (chargedDayCount < dayCount) {
        date = addDays(date, 1);
        if (isChargedDate(date)) {
            chargedDayCount += 1;
        }
    }
    return date;
};

/**
 * Returns the first working day after a leave of `dayCount` days. An annual leave counts charged days; every other
 * kind counts calendar days.
 */
export const calculateLeaveReturnDate = ({ startDate, dayCount, isAnnual = false }) =>
    getNextWorkingDate(isAnnual ? getLastChargedDate(startDate, dayCount) : addDays(startDate, dayCount - 1));
