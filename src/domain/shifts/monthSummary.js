import { addDays, getFirstDate, getLastDate } from '../../utils/dates';
import { getCoefficientSet } from '../coefficients';
import { findLeaveOnDate } from '../leave/leaveDays';
import { calculateDutyPay } from '../pay/dutyPay';
import { calculatePayableHours, filterByMonth } from './payableHours';
import { sumShiftMinutes } from './shiftTime';
import { SHIFT_CATEGORIES } from './shiftTypes';

/**
 * Returns the dates whose entries affect the summary of `month`. Its first school duty week can begin six days
 * earlier, and its last on-call stretch can continue on the day after it.
 */
export const getSummaryDateRange = month => ({
    startDate: addDays(getFirstDate(month), -6),
    endDate: addDays(getLastDate(month), 1),
});

const listTypeTotals = (entries, types) =>
    types
        .map(type => {
            const typeEntries = entries.filter(entry => entry.typeId === type.id);
            return { type, entryCount: typeEntries.length, minutes: sumShiftMinutes(typeEntries) };
        })
        .filter(total => total.entryCount > 0);

const sumMinutesByCountsAs = entries =>
    Object.fromEntries(
        SHIFT_CATEGORIES.map(category => [
            category,
            sumShiftMinutes(entries.filter(entry => entry.type.countsAs === category)),
        ]),
    );

const countWorkEntriesOnLeave = (entries, leaves) =>
    entries.filter(entry => entry.type.countsAs !== 'none' && findLeaveOnDate(leaves, entry.date)).length;

const getMissingPayReason = (coefficientSet, payable) => {
    if (coefficientSet === null) {
        return 'noCoefficients';
    }
    return payable === null ? 'workScheduleUnknown' : null;
};

/**
 * `entries` are those of getSummaryDateRange(month), each with its `type`. In the result, `payable` comes from
 * calculatePayableHours and `pay` from calculateDutyPay; both are null when there is a `missingPayReason`.
 */
export const summarizeMonth = ({ month, entries, types, leaves, payProfile }) => {
    const monthEntries = filterByMonth(entries, month);
    const coefficientSet = getCoefficientSet(month);
    const payable =
        coefficientSet && calculatePayableHours({ month, entries, leaves, payProfile }, coefficientSet);

    return {
        entryCount: monthEntries.length,
        onLeaveEntryCount: countWorkEntriesOnLeave(monthEntries, leaves),
        totalMinutes: sumShiftMinutes(monthEntries),
        typeTotals: listTypeTotals(monthEntries, types),
        minutesByCountsAs: sumMinutesByCountsAs(monthEntries),
        titleGroup: payProfile.titleGroup,
        payable,
        hasPayableHours: payable !== null && Object.values(payable.hours).some(hours => hours > 0),
        pay: payable && calculateDutyPay({ ...payProfile, ...payable.hours }, coefficientSet),
        missingPayReason: getMissingPayReason(coefficientSet, payable),
    };
};
