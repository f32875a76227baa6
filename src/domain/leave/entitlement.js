// The yearly leave entitlement under law 657, article 102.
import { addMonthsToDate, getYear } from '../../utils/dates';

const STANDARD_DAY_COUNT = 20;
const SENIOR_DAY_COUNT = 30;
export const SENIORITY_YEAR_COUNT = 10;
const DISABILITY_DAY_COUNT = 10;
export const MAX_CARRYOVER_DAY_COUNT = SENIOR_DAY_COUNT + DISABILITY_DAY_COUNT;

/** The anniversary of 29 February is 28 February in a common year. */
const getAnniversaryDate = (serviceStartDate, yearCount) => addMonthsToDate(serviceStartDate, yearCount * 12);

const countCompletedYears = (serviceStartDate, date) => {
    const yearCount = getYear(date) - getYear(serviceStartDate);
    return date < getAnniversaryDate(serviceStartDate, yearCount) ? yearCount - 1 : yearCount;
};

/** Lists the { date, dayCount } from which each entitlement applies, earliest first. */
export const listEntitlementSteps = serviceStartDate => [
    { date: getAnniversaryDate(serviceStartDate, 1), dayCount: STANDARD_DAY_COUNT },
    { date: getAnniversaryDate(serviceStartDate, SENIORITY_YEAR_COUNT), dayCount: SENIOR_DAY_COUNT },
];

/** Returns the days of the year's entitlement that can be taken on `date`: 0 before the first anniversary. */
export const getEntitledDayCount = (entitlementSteps, date) =>
    entitlementSteps.filter(step => step.date <= date).at(-1)?.dayCount ?? 0;

/**
 * Takes either `serviceStartDate` or `completedYears`; without a date, the two dates of the result are null.
 * In the first year the result holds the days that start on `firstAnniversaryDate`.
 */
export const calculateLeaveEntitlement = (
    { serviceStartDate = null, completedYears = 0, hasDisability = false },
    today,
) => {
    const yearCount = serviceStartDate ? countCompletedYears(serviceStartDate, today) : completedYears;
    const isSenior = yearCount >= SENIORITY_YEAR_COUNT;
    const baseDayCount = isSenior ? SENIOR_DAY_COUNT : STANDARD_DAY_COUNT;
    const disabilityDayCount = hasDisability ? DISABILITY_DAY_COUNT : 0;
    return {
        completedYears: yearCount,
        isFirstYear: yearCount === 0,
        isSenior,
        baseDayCount,
        disabilityDayCount,
        totalDayCount: baseDayCount + disabilityDayCount,
        firstAnniversaryDate: serviceStartDate && getAnniversaryDate(serviceStartDate, 1),
        seniorityDate: serviceStartDate && getAnniversaryDate(serviceStartDate, SENIORITY_YEAR_COUNT),
    };
};
