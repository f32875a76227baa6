import Big from 'big.js';
import { buildRecord, mapValues } from '../utils/collections';
import { getMonth } from '../utils/dates';
import { memoize } from '../utils/memoize';
import { VALUE_GROUPS, findPeriod, getPeriodValues, isPeriodOutdated, listSources } from './datedValues';
import {
    ALLOWANCE_GRADES,
    EDUCATION_LEVELS,
    HEALTH_TITLE_GROUPS,
    TAX_BRACKETS,
    isHealthTitleGroup,
} from './profile';

/** The first month for which amounts can be calculated. */
export const FIRST_COEFFICIENT_MONTH = getMonth(VALUE_GROUPS.coefficients[0].periodStart);

const multiplyDecimals = (first, second) => Big(first).times(second).toFixed();

const buildLessonValues = ({ lessons }) => ({
    extraLessonRates: buildRecord(EDUCATION_LEVELS, level => ({
        day: multiplyDecimals(lessons.dayIndicator, lessons[level]),
        evening: multiplyDecimals(lessons.eveningIndicator, lessons[level]),
    })),
    dykMultiplier: lessons.dykMultiplier,
    specialEducationMultiplier: lessons.specialEducationMultiplier,
    schoolDutyWeeklyHours: Number(lessons.schoolDutyWeeklyHours),
});

const buildDutyValues = ({ coefficients: { salaryCoefficient }, budget, lessons, duty }) => {
    const dutyHourRates = {
        ...buildRecord(HEALTH_TITLE_GROUPS, group => multiplyDecimals(duty[group], salaryCoefficient)),
        teacher: multiplyDecimals(lessons.schoolDutyIndicator, salaryCoefficient),
        generalOvertime: budget.overtimeHourRate,
        police: budget.overtimeHourRate,
    };
    return {
        dutyHourRates,
        onCallHourRates: mapValues(dutyHourRates, (rate, group) =>
            isHealthTitleGroup(group) ? multiplyDecimals(rate, duty.onCallRate) : '0',
        ),
        highRiskMultiplier: duty.highRiskMultiplier,
        nightMultiplier: duty.nightMultiplier,
        bayramMultiplier: duty.bayramMultiplier,
    };
};

const buildTravelValues = ({ budget, lodging }) => ({
    dailyAllowance: buildRecord(ALLOWANCE_GRADES, grade => budget[grade]),
    lodgingMultipliers: [
        lodging.firstTierMultiplier,
        lodging.secondTierMultiplier,
        lodging.thirdTierMultiplier,
    ],
});

const buildDeductionValues = ({ tax, deductions }) => ({
    taxBrackets: TAX_BRACKETS.map(bracket => ({
        limit: tax[`bracket${bracket}Limit`] ?? null,
        rate: deductions[`bracket${bracket}Rate`],
    })),
    stampTaxRate: tax.stampTaxRate,
    socialSecurityRate: deductions.socialSecurityRate,
});

const buildCoefficientSet = month => {
    const periods = mapValues(VALUE_GROUPS, groupPeriods => findPeriod(groupPeriods, month));
    const values = mapValues(periods, getPeriodValues);
    return {
        periodStart: periods.coefficients.periodStart,
        periodEnd: periods.coefficients.periodEnd,
        ...values.coefficients,
        ...buildLessonValues(values),
        ...buildDutyValues(values),
        ...buildTravelValues(values),
        ...buildDeductionValues(values),
        periods: mapValues(periods, period => ({
            periodStart: period.periodStart,
            periodEnd: period.periodEnd,
            isOutdated: isPeriodOutdated(period, month),
        })),
        sources: listSources(Object.values(periods).flatMap(period => Object.values(period.values))),
    };
};

/**
 * Returns the values that apply to `month`, or null before FIRST_COEFFICIENT_MONTH. Amounts and rates are unrounded
 * decimal strings, amounts in lira. `periods` holds { periodStart, periodEnd, isOutdated } for each value group.
 */
export const getCoefficientSet = memoize(month =>
    month < FIRST_COEFFICIENT_MONTH ? null : buildCoefficientSet(month),
);
