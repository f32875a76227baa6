// The functions here take `records`: { serviceStartDate, leaves, carryovers, today }.
import { groupBy } from '../../utils/collections';
import { getYear } from '../../utils/dates';
import { getEntitledDayCount, listEntitlementSteps } from './entitlement';
import { buildLeaveLedger, listCharges } from './ledger';

const countExcessDays = charges => charges.filter(charge => charge.isExcess).length;

/**
 * Returns the balance of the current year. Planned days count as used, including days of next year that are
 * charged to this year's entitlement. `remainingDayCount` is negative when the balance is exceeded.
 */
export const calculateLeaveBalance = records => {
    const { serviceStartDate, today } = records;
    const year = getYear(today);
    const ledger = buildLeaveLedger(records);
    const { carryover, charges } = ledger.get(year);
    const nextYearCharges = ledger.get(year + 1).charges.filter(charge => charge.balanceYear === year);
    const usedCharges = [...charges, ...nextYearCharges];

    // A leave planned after an anniversary later this year already draws on the raised entitlement.
    const latestDate = [today, ...usedCharges.map(charge => charge.date)].sort().at(-1);
    const entitlementSteps = listEntitlementSteps(serviceStartDate).filter(
        step => getYear(step.date) <= year,
    );
    const entitledDayCount = getEntitledDayCount(entitlementSteps, latestDate);

    return {
        year,
        entitledDayCount,
        carryoverDayCount: carryover.dayCount,
        carryoverSource: carryover.source,
        usedDayCount: usedCharges.length,
        usedCarryoverDayCount: charges.filter(charge => charge.balanceYear < year).length,
        remainingDayCount: entitledDayCount + carryover.dayCount - usedCharges.length,
        upcomingStep: entitlementSteps.find(step => step.date > today) ?? null,
    };
};

/**
 * Returns what saving `leave` would do: `yearCharges` lists its { year, dayCount } by balance, oldest first, and
 * `excessDayCount` includes the days that it pushes over the balance in later leaves. A stored leave with the same
 * id is replaced.
 */
export const previewLeaveCharges = (leave, records) => {
    const otherLeaves = records.leaves.filter(otherLeave => otherLeave.id !== leave.id);
    const chargesBefore = listCharges(buildLeaveLedger({ ...records, leaves: otherLeaves }));
    const chargesAfter = listCharges(buildLeaveLedger({ ...records, leaves: [...otherLeaves, leave] }));
    const leaveCharges = chargesAfter.filter(charge => charge.leaveId === leave.id);
    const addedExcessDayCount = countExcessDays(chargesAfter) - countExcessDays(chargesBefore);

    return {
        yearCharges: [...groupBy(leaveCharges, charge => charge.balanceYear)].map(([year, charges]) => ({
            year,
            dayCount: charges.length,
        })),
        excessDayCount: Math.max(countExcessDays(leaveCharges), addedExcessDayCount),
    };
};
