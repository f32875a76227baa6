// Charges each leave day to a year's balance. A balance is valid in its own year and the next, and the older
// one is used first (law 657, article 102).
import { groupBy } from '../../utils/collections';
import { getYear } from '../../utils/dates';
import { getEntitledDayCount, listEntitlementSteps } from './entitlement';
import { listChargedDates } from './leaveDays';

const listLeaveDays = leaves =>
    leaves
        .flatMap(leave => listChargedDates(leave).map(date => ({ leaveId: leave.id, date })))
        .sort((first, second) => (first.date < second.date ? -1 : 1));

/** A day beyond both balances is an excess day, and stays on the balance of its own year. */
const chargeDays = (days, carryoverDayCount, entitlementSteps) =>
    days.map((day, index) => {
        const year = getYear(day.date);
        const availableDayCount = carryoverDayCount + getEntitledDayCount(entitlementSteps, day.date);
        return {
            ...day,
            balanceYear: index < carryoverDayCount ? year - 1 : year,
            isExcess: index >= availableDayCount,
        };
    });

/**
 * Returns `leave` with its plannedInYear. A leave that ends in a later year draws on this year's remainder,
 * so the ledger must still derive that remainder after New Year.
 */
export const addPlanningYear = (leave, today) => {
    const year = getYear(today);
    return { ...leave, plannedInYear: leave.plannedInYear ?? (getYear(leave.endDate) > year ? year : null) };
};

/**
 * Returns a Map from year to { carryover, charges }, for the current year, the next and each year with a record.
 * `carryover` is { dayCount, source }: what the previous year left on 1 January, 'entered' by the user, 'derived'
 * from the recorded leaves, or 'unknown'. A charge is { leaveId, date, balanceYear, isExcess }.
 */
export const buildLeaveLedger = ({ serviceStartDate, leaves, carryovers, today }) => {
    const entitlementSteps = listEntitlementSteps(serviceStartDate);
    const daysByYear = groupBy(listLeaveDays(leaves), day => getYear(day.date));
    const enteredDayCounts = new Map(carryovers.map(({ year, dayCount }) => [year, dayCount]));
    const planningYears = leaves.map(leave => leave.plannedInYear).filter(Boolean);
    const trackedYears = [getYear(today), getYear(today) + 1, ...enteredDayCounts.keys(), ...planningYears];
    const years = [...trackedYears, ...daysByYear.keys()];

    // An earlier year may have leaves that were never entered. The first days of a New Year leave do not show that
    // its records are complete.
    const firstTrackedYear = Math.min(...trackedYears);
    const isTracked = year =>
        year >= firstTrackedYear || leaves.some(leave => getYear(leave.endDate) === year);

    const ledger = new Map();
    let nextCarryover = { dayCount: 0, source: 'unknown' };
    for (let year = Math.min(...years); year <= Math.max(...years); year += 1) {
        const carryover = enteredDayCounts.has(year)
            ? { dayCount: enteredDayCounts.get(year), source: 'entered' }
            : nextCarryover;
        const charges = chargeDays(daysByYear.get(year) ?? [], carryover.dayCount, entitlementSteps);
        ledger.set(year, { carryover, charges });

        const entitledDayCount = getEntitledDayCount(entitlementSteps, `${year}-12-31`);
        const usedDayCount = charges.filter(charge => charge.balanceYear === year).length;
        nextCarryover = isTracked(year)
            ? { dayCount: Math.max(0, entitledDayCount - usedDayCount), source: 'derived' }
            : { dayCount: 0, source: 'unknown' };
    }
    return ledger;
};

export const listCharges = ledger => [...ledger.values()].flatMap(({ charges }) => charges);
