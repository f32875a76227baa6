// Extra lessons, law 657 article 176.
import Big from 'big.js';
import { countRangeDays, getFirstDate, getLastDate, getWeekStartDate } from '../../utils/dates';
import { buildHourlyLine } from './arithmetic';
import { DEDUCTION_RULES, buildBreakdown } from './breakdown';

export const LESSON_HOUR_FIELDS = [
    'dayHours',
    'dykHours',
    'eveningHours',
    'dykEveningHours',
    'specialEducationHours',
    'schoolDutyHours',
];

export const LESSON_VALUE_GROUPS = ['coefficients', 'tax'];

/** Returns the unrounded hourly rate in lira for each of LESSON_HOUR_FIELDS. */
export const getLessonHourRates = (educationLevel, coefficientSet) => {
    const { extraLessonRates, salaryCoefficient, dykMultiplier, specialEducationMultiplier } = coefficientSet;
    const dayRate = Big(extraLessonRates[educationLevel].day).times(salaryCoefficient);
    const eveningRate = Big(extraLessonRates[educationLevel].evening).times(salaryCoefficient);
    return {
        dayHours: dayRate,
        dykHours: dayRate.times(dykMultiplier),
        eveningHours: eveningRate,
        dykEveningHours: eveningRate.times(dykMultiplier),
        specialEducationHours: dayRate.times(specialEducationMultiplier),
        schoolDutyHours: Big(coefficientSet.dutyHourRates.teacher),
    };
};

/** Returns the school duty hours that `month` can pay: the weekly limit for each week that it touches. */
export const getSchoolDutyHourLimit = (month, coefficientSet) => {
    const startDate = getWeekStartDate(getFirstDate(month));
    const dayCount = countRangeDays({ startDate, endDate: getLastDate(month) });
    return Math.ceil(dayCount / 7) * coefficientSet.schoolDutyWeeklyHours;
};

/** `input` holds LESSON_HOUR_FIELDS, educationLevel, taxBracket and isContractStaff. */
export const calculateExtraLessonPay = (input, coefficientSet) => {
    const hourRates = getLessonHourRates(input.educationLevel ?? 'bachelor', coefficientSet);
    const lines = LESSON_HOUR_FIELDS.filter(field => input[field] > 0).map(field =>
        buildHourlyLine(field, input[field], hourRates[field]),
    );
    return buildBreakdown([{ ...DEDUCTION_RULES.lesson, lines }], input, coefficientSet);
};
