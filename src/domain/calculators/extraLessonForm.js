import { createHoursRule } from '../fieldRules';
import { LESSON_HOUR_FIELDS } from '../pay/extraLessonPay';
import { buildHourInputs } from './hourInputs';

const MAX_LESSON_HOURS = 200;

export const EXTRA_LESSON_RULES = Object.fromEntries(
    LESSON_HOUR_FIELDS.map(field => [field, createHoursRule({ maximum: MAX_LESSON_HOURS })]),
);

export const buildExtraLessonInputs = ({ educationLevel, taxBracket, isContractStaff }, month) => ({
    month,
    ...buildHourInputs(LESSON_HOUR_FIELDS),
    educationLevel,
    taxBracket,
    isContractStaff,
});
