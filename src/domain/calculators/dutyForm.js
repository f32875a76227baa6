import { createHoursRule } from '../fieldRules';
import { sumHours } from '../pay/arithmetic';
import { DUTY_HOUR_FIELDS, INCREASED_HOUR_FIELDS } from '../pay/dutyPay';
import { isHealthTitleGroup } from '../profile';
import { buildHourInputs } from './hourInputs';

const MAX_MONTH_HOURS = 31 * 24;

export const DUTY_RULES = Object.fromEntries(
    DUTY_HOUR_FIELDS.map(field => [field, createHoursRule({ maximum: MAX_MONTH_HOURS })]),
);

export const buildDutyInputs = (
    { titleGroup, isHighRiskUnit, isContractStaff, taxBracket },
    month,
    hours,
) => ({
    month,
    titleGroup,
    ...buildHourInputs(DUTY_HOUR_FIELDS, hours),
    isHighRiskUnit,
    isContractStaff,
    taxBracket,
});

export const validateDuty = values => {
    if (sumHours([values.dutyHours, values.onCallHours]) > MAX_MONTH_HOURS) {
        return { onCallHours: { key: 'calculators.errors.monthHours', maximum: MAX_MONTH_HOURS } };
    }
    const filledFields = INCREASED_HOUR_FIELDS.filter(field => values[field] > 0);
    const increasedHours = sumHours(filledFields.map(field => values[field]));
    if (isHealthTitleGroup(values.titleGroup) && increasedHours > sumHours([values.dutyHours])) {
        return { [filledFields.at(-1)]: { key: 'calculators.errors.increasedHours' } };
    }
    return {};
};
