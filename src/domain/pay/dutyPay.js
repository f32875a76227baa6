// Duty and on-call pay: law 657 additional article 33 for the health groups, and the nearest rate for the others.
import Big from 'big.js';
import { buildRecord } from '../../utils/collections';
import { isHealthTitleGroup } from '../profile';
import { buildHourlyLine, sumHours, toPercent } from './arithmetic';
import { DEDUCTION_RULES, buildBreakdown } from './breakdown';

/** The fields that add up to all of a month's hours. */
export const TOTAL_HOUR_FIELDS = ['dutyHours', 'onCallHours', 'schoolDutyHours'];
/** Disjoint parts of dutyHours that earn an increase. */
export const INCREASED_HOUR_FIELDS = ['nightHours', 'bayramDayHours', 'bayramNightHours'];
export const DUTY_HOUR_FIELDS = ['dutyHours', 'onCallHours', ...INCREASED_HOUR_FIELDS, 'schoolDutyHours'];

const ZERO_HOURS = buildRecord(DUTY_HOUR_FIELDS, () => 0);

const usesOvertimeRate = titleGroup => titleGroup === 'generalOvertime' || titleGroup === 'police';

/** Police get a fixed payment under law 3201, so their result is a reference value and not expected pay. */
export const isReferenceValue = titleGroup => titleGroup === 'police';

/** Lists the value groups that feed calculateDutyPay for `input`. */
export const listDutyValueGroups = ({ titleGroup, schoolDutyHours = 0 }) => {
    if (!usesOvertimeRate(titleGroup)) {
        return ['coefficients', 'tax'];
    }
    return schoolDutyHours > 0 ? ['coefficients', 'budget', 'tax'] : ['budget', 'tax'];
};

/** Returns the increase of each of INCREASED_HOUR_FIELDS as a fraction of the hourly rate. */
const getIncreaseRates = ({ nightMultiplier, bayramMultiplier }) => ({
    nightHours: Big(nightMultiplier).minus(1),
    bayramDayHours: Big(bayramMultiplier).minus(1),
    bayramNightHours: Big(nightMultiplier).times(bayramMultiplier).minus(1),
});

const buildIncreaseLine = (key, hours, hourRate, increaseRate) => ({
    ...buildHourlyLine(key, hours, increaseRate.times(hourRate)),
    percent: toPercent(increaseRate),
});

const listHealthLines = (input, coefficientSet) => {
    const { titleGroup, dutyHours, onCallHours, isHighRiskUnit } = input;
    const { dutyHourRates, onCallHourRates, highRiskMultiplier } = coefficientSet;
    const baseRate = dutyHourRates[titleGroup];
    const unitRate = Big(baseRate).times(isHighRiskUnit ? highRiskMultiplier : 1);
    const increaseRates = getIncreaseRates(coefficientSet);
    const highRiskHours = isHighRiskUnit ? dutyHours : 0;
    return [
        buildHourlyLine('dutyHours', dutyHours, baseRate),
        buildIncreaseLine('highRiskHours', highRiskHours, baseRate, Big(highRiskMultiplier).minus(1)),
        ...INCREASED_HOUR_FIELDS.map(field =>
            buildIncreaseLine(field, input[field], unitRate, increaseRates[field]),
        ),
        buildHourlyLine('onCallHours', onCallHours, onCallHourRates[titleGroup]),
    ];
};

const listParts = (input, coefficientSet) => {
    const { titleGroup, dutyHours, onCallHours, schoolDutyHours } = input;
    const { dutyHourRates, onCallHourRates } = coefficientSet;
    const buildSchoolDutyPart = hours => ({
        ...DEDUCTION_RULES.lesson,
        lines: [buildHourlyLine('schoolDutyHours', hours, dutyHourRates.teacher)],
    });

    if (isHealthTitleGroup(titleGroup)) {
        const lines = listHealthLines(input, coefficientSet);
        return [{ ...DEDUCTION_RULES.healthDuty, lines }, buildSchoolDutyPart(schoolDutyHours)];
    }
    const onCallPart = {
        lines: [buildHourlyLine('unpaidOnCallHours', onCallHours, onCallHourRates[titleGroup])],
    };
    if (titleGroup === 'teacher') {
        return [buildSchoolDutyPart(sumHours([dutyHours, schoolDutyHours])), onCallPart];
    }
    const lines = [buildHourlyLine('overtimeHours', dutyHours, dutyHourRates[titleGroup])];
    return [{ ...DEDUCTION_RULES.generalOvertime, lines }, buildSchoolDutyPart(schoolDutyHours), onCallPart];
};

/** `input` holds titleGroup, DUTY_HOUR_FIELDS, isHighRiskUnit, isContractStaff and taxBracket. */
export const calculateDutyPay = (input, coefficientSet) => {
    const parts = listParts({ ...ZERO_HOURS, ...input }, coefficientSet).map(part => ({
        ...part,
        lines: part.lines.filter(line => line.hours > 0),
    }));
    return buildBreakdown(parts, input, coefficientSet);
};
