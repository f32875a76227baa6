// Validates and describes the date range of an annual leave.
import { formatDateRange } from '../../utils/dateFormat';
import { areRangesOverlapping, countRangeDays, getYear, listDates } from '../../utils/dates';
import { hasReligiousHolidayDates, isWorkingDay } from '../holidays';
import { getNextWorkingDate, isChargedDate, listChargedDates } from './leaveDays';

// Two years' entitlement with the disability days is 80 days, and holidays can lie between them.
export const MAX_LEAVE_DAY_COUNT = 90;

/** Returns field errors keyed by field name, as readFields expects from `validate`. */
export const validateLeaveRange = (range, { otherLeaves, serviceStartDate }) => {
    const { startDate, endDate } = range;
    if (serviceStartDate && startDate < serviceStartDate) {
        return { startDate: { key: 'leave.errors.beforeServiceStart' } };
    }
    if (endDate < startDate) {
        return { endDate: { key: 'errors.endBeforeStart' } };
    }
    if (countRangeDays(range) > MAX_LEAVE_DAY_COUNT) {
        return { endDate: { key: 'leave.errors.tooLong', maximum: MAX_LEAVE_DAY_COUNT } };
    }
    const overlappingLeave = otherLeaves.find(leave => areRangesOverlapping(leave, range));
    if (overlappingLeave) {
        const fieldName = overlappingLeave.startDate <= startDate ? 'startDate' : 'endDate';
        const rangeText = formatDateRange(overlappingLeave.startDate, overlappingLeave.endDate);
        return { [fieldName]: { key: 'leave.errors.overlap', range: rangeText } };
    }
    if (listChargedDates(range).length === 0) {
        return { endDate: { key: 'leave.errors.onlyHolidays' } };
    }
    return {};
};

/** Returns the last working day and the charged days after it, or null when the range has no such days. */
const findShorterRange = dates => {
    const lastWorkingDate = dates.filter(isWorkingDay).at(-1);
    const savedDayCount = dates.filter(date => date > lastWorkingDate && isChargedDate(date)).length;
    return lastWorkingDate && savedDayCount > 0 ? { endDate: lastWorkingDate, savedDayCount } : null;
};

/** `shorterRange` is an earlier end with the same return date, for a leave that ends in a weekend. */
export const describeLeaveRange = ({ startDate, endDate }) => {
    const dates = listDates(startDate, endDate);
    const chargedDayCount = dates.filter(isChargedDate).length;
    const returnDate = getNextWorkingDate(endDate);
    const years = new Set([getYear(startDate), getYear(returnDate)]);
    return {
        calendarDayCount: dates.length,
        holidayDayCount: dates.length - chargedDayCount,
        chargedDayCount,
        returnDate,
        shorterRange: findShorterRange(dates),
        yearsWithoutHolidayDates: [...years].filter(year => !hasReligiousHolidayDates(year)),
    };
};
