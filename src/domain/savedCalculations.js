// The stored format of a saved calculation. inputsJson holds a calculator's form inputs, with numbers as the user
// typed them; resultJson holds the one figure that the list shows. Stored rows and backups outlive app versions,
// so a field added here must be optional.
import * as v from 'valibot';
import { MINUTES_PER_DAY } from '../utils/dates';
import { DUTY_HOUR_FIELDS } from './pay/dutyPay';
import { LESSON_HOUR_FIELDS } from './pay/extraLessonPay';
import { PART_DAY_THIRDS } from './pay/travelAllowance';
import { ALLOWANCE_GRADES, EDUCATION_LEVELS, TAX_BRACKETS, TITLE_GROUPS } from './profile';
import { countSchema, dateSchema, monthSchema } from './valueSchemas';

const TEXT_FIELDS = {
    extraLesson: LESSON_HOUR_FIELDS,
    duty: DUTY_HOUR_FIELDS,
    travel: ['dayCount', 'transportCost', 'nightCount', 'nightlyCost'],
    raise: ['currentNet', 'raisePercent', 'inflationPercent'],
    overtime: ['hourlyRate'],
    leave: ['completedYears'],
};

const taxpayerEntries = { taxBracket: v.picklist(TAX_BRACKETS), isContractStaff: v.boolean() };
const overtimeEntrySchema = v.strictObject({
    date: dateSchema,
    durationMinutes: v.pipe(countSchema, v.minValue(1), v.maxValue(MINUTES_PER_DAY)),
});

const buildFormat = (type, otherEntries, resultField = 'amountKurus') => ({
    inputs: v.strictObject({ ...v.entriesFromList(TEXT_FIELDS[type], v.string()), ...otherEntries }),
    result: v.strictObject({ [resultField]: countSchema }),
});

const FORMATS = {
    extraLesson: buildFormat('extraLesson', {
        month: monthSchema,
        educationLevel: v.picklist(EDUCATION_LEVELS),
        ...taxpayerEntries,
    }),
    duty: buildFormat('duty', {
        month: monthSchema,
        titleGroup: v.picklist(TITLE_GROUPS),
        isHighRiskUnit: v.boolean(),
        ...taxpayerEntries,
    }),
    travel: buildFormat('travel', {
        month: monthSchema,
        allowanceGrade: v.picklist(ALLOWANCE_GRADES),
        partDayThirds: v.picklist(PART_DAY_THIRDS),
    }),
    raise: buildFormat('raise', {}),
    overtime: buildFormat('overtime', { month: monthSchema, entries: v.array(overtimeEntrySchema) }),
    leave: buildFormat(
        'leave',
        {
            serviceStartDate: v.nullable(dateSchema),
            hasDisability: v.boolean(),
            inputMode: v.picklist(['startDate', 'years']),
        },
        'dayCount',
    ),
};

const isValidJson = (json, schema) => v.is(v.pipe(v.string(), v.parseJson(), schema), json);

/** True when the row's JSON columns are in the format of its type, so the list and its calculator can show it. */
export const isValidSavedCalculation = ({ type, inputsJson, resultJson }) =>
    Object.keys(FORMATS).includes(type) &&
    isValidJson(inputsJson, FORMATS[type].inputs) &&
    isValidJson(resultJson, FORMATS[type].result);

/** Lists the user-typed texts of a valid row: its title and the text fields in inputsJson. */
export const listCalculationTexts = ({ type, title, inputsJson }) => {
    const inputs = JSON.parse(inputsJson);
    return [title, ...TEXT_FIELDS[type].map(field => inputs[field])];
};
