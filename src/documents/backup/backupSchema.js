// The shape of a backup file. A row is valid only if the app's own forms could have stored it.
import * as v from 'valibot';
import { MAX_LONG_TEXT_LENGTH, MAX_MONEY_KURUS, MAX_TEXT_LENGTH } from '../../domain/fieldRules';
import { MAX_CARRYOVER_DAY_COUNT } from '../../domain/leave/entitlement';
import { MAX_LEAVE_DAY_COUNT } from '../../domain/leave/leaveRange';
import { containsNationalId } from '../../domain/nationalId';
import { PATTERN_KEYS } from '../../domain/patterns/cycles';
import { cycleSchema } from '../../domain/patterns/cycleSchema';
import { listDraftTexts, petitionDraftSchema } from '../../domain/petitions/drafts';
import {
    ALLOWANCE_GRADES,
    EDUCATION_LEVELS,
    PROFESSIONS,
    PROFILE_TEXT_FIELDS,
    TAX_BRACKETS,
    TITLE_GROUPS,
    WORK_SCHEDULES,
} from '../../domain/profile';
import { SALARY_ITEM_KINDS } from '../../domain/salary/salaryItems';
import { isValidSavedCalculation, listCalculationTexts } from '../../domain/savedCalculations';
import { SHIFT_CATEGORIES } from '../../domain/shifts/shiftTypes';
import { countSchema, dateSchema, monthSchema, timeSchema, timestampSchema } from '../../domain/valueSchemas';
import { mapValues } from '../../utils/collections';
import { MINUTES_PER_DAY, countRangeDays } from '../../utils/dates';

export const BACKUP_VERSION = 2;

export const NATIONAL_ID_ISSUE = 'The text contains a national ID number';

// Half of a character, which SQLite cannot store as UTF-8.
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;

const isNormalizedJson = json => {
    const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson(), v.stringifyJson()), json);
    return success && output === json;
};

const rejectNationalId = listTexts =>
    v.check(input => !listTexts(input).some(containsNationalId), NATIONAL_ID_ISSUE);

const buildTextSchema = maxLength =>
    v.pipe(
        v.string(),
        v.nonEmpty(),
        v.maxLength(maxLength),
        v.check(text => !UNPAIRED_SURROGATE.test(text)),
        rejectNationalId(text => [text]),
    );

const buildIntegerSchema = (minimum, maximum) =>
    v.pipe(countSchema, v.minValue(minimum), v.maxValue(maximum));

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const flagSchema = v.picklist([0, 1]);
const textSchema = buildTextSchema(MAX_TEXT_LENGTH);
const noteSchema = v.nullable(buildTextSchema(MAX_LONG_TEXT_LENGTH));
const yearSchema = buildIntegerSchema(1900, 2100);
const kurusSchema = buildIntegerSchema(0, MAX_MONEY_KURUS);

// JSON exactly as the app writes it. A repeated key could otherwise hide text from the national ID check.
const jsonSchema = v.pipe(v.string(), v.check(isNormalizedJson));
const cycleJsonSchema = v.pipe(
    jsonSchema,
    v.check(json => v.is(cycleSchema, JSON.parse(json))),
);

const settingsEntries = {
    profession: v.picklist(PROFESSIONS),
    ...v.entriesFromList(PROFILE_TEXT_FIELDS, v.nullable(textSchema)),
    educationLevel: v.nullable(v.picklist(EDUCATION_LEVELS)),
    titleGroup: v.nullable(v.picklist(TITLE_GROUPS)),
    taxBracket: v.nullable(v.picklist(TAX_BRACKETS)),
    serviceStartDate: v.nullable(dateSchema),
    allowanceGrade: v.nullable(v.picklist(ALLOWANCE_GRADES)),
    isContractStaff: flagSchema,
    isHighRiskUnit: flagSchema,
    workSchedule: v.nullable(v.picklist(WORK_SCHEDULES)),
};

const shiftEntryEntries = {
    id: idSchema,
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    typeId: idSchema,
    note: noteSchema,
    patternRunId: v.nullable(idSchema),
};

// A table follows those that it references, so rows can be inserted in this order.
const ROW_SCHEMAS = {
    saved_calculations: v.pipe(
        v.strictObject({
            id: idSchema,
            type: v.string(),
            title: textSchema,
            inputsJson: jsonSchema,
            resultJson: jsonSchema,
            createdAt: timestampSchema,
        }),
        v.check(isValidSavedCalculation),
        rejectNationalId(listCalculationTexts),
    ),
    overtime_entries: v.strictObject({
        id: idSchema,
        date: dateSchema,
        durationMinutes: buildIntegerSchema(1, MINUTES_PER_DAY),
        note: noteSchema,
        hourlyRateKurus: buildIntegerSchema(1, MAX_MONEY_KURUS),
    }),
    shift_types: v.strictObject({
        id: idSchema,
        name: textSchema,
        color: v.pipe(v.string(), v.hexColor()),
        countsAs: v.picklist(SHIFT_CATEGORIES),
        defaultStart: timeSchema,
        defaultEnd: timeSchema,
        isArchived: flagSchema,
        sortIndex: countSchema,
    }),
    pattern_runs: v.pipe(
        v.strictObject({
            id: idSchema,
            sequenceNumber: countSchema,
            patternKey: v.picklist(PATTERN_KEYS),
            cycleJson: cycleJsonSchema,
            startDate: dateSchema,
            endDate: dateSchema,
            createdAt: timestampSchema,
        }),
        v.check(run => run.startDate <= run.endDate),
    ),
    shift_entries: v.strictObject(shiftEntryEntries),
    replaced_shift_entries: v.strictObject({ ...shiftEntryEntries, replacedByRunId: idSchema }),
    salary_months: v.strictObject({
        id: idSchema,
        month: monthSchema,
        netKurus: kurusSchema,
        isRaiseMonth: flagSchema,
        createdAt: timestampSchema,
        dutyEstimateMonth: v.nullable(monthSchema),
    }),
    salary_items: v.strictObject({
        id: idSchema,
        monthId: idSchema,
        kind: v.picklist(SALARY_ITEM_KINDS),
        label: v.nullable(textSchema),
        amountKurus: kurusSchema,
        sortIndex: countSchema,
    }),
    petition_drafts: v.pipe(
        v.strictObject({
            id: idSchema,
            templateId: v.string(),
            valuesJson: jsonSchema,
            updatedAt: timestampSchema,
        }),
        petitionDraftSchema,
        rejectNationalId(listDraftTexts),
    ),
    leaves: v.pipe(
        v.strictObject({
            id: idSchema,
            startDate: dateSchema,
            endDate: dateSchema,
            plannedInYear: v.nullable(yearSchema),
        }),
        v.check(leave => leave.startDate <= leave.endDate && countRangeDays(leave) <= MAX_LEAVE_DAY_COUNT),
    ),
    leave_carryovers: v.strictObject({
        year: yearSchema,
        dayCount: buildIntegerSchema(0, MAX_CARRYOVER_DAY_COUNT),
    }),
};

export const BACKUP_SETTINGS_COLUMNS = Object.keys(settingsEntries);
export const BACKUP_TABLE_NAMES = Object.keys(ROW_SCHEMAS);

export const backupSchema = v.strictObject({
    format: v.string(),
    version: v.literal(BACKUP_VERSION),
    createdAt: timestampSchema,
    settings: v.strictObject(settingsEntries),
    tables: v.strictObject(mapValues(ROW_SCHEMAS, rowSchema => v.array(rowSchema))),
});
