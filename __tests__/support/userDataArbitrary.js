import fc from 'fast-check';
import shiftTypes from '../../src/data/shiftTypes.json';
import { containsNationalId } from '../../src/domain/nationalId';
import { PROFESSIONS } from '../../src/domain/profile';
import { SALARY_ITEM_KINDS } from '../../src/domain/salary/salaryItems';
import { addDays, addMonths, toTimeString } from '../../src/utils/dates';

const TIMESTAMP = '2026-10-14T06:00:00.000Z';
const RUN_ID = 'run-1';

const text = fc
    .oneof(
        fc.constantFrom(
            'Şükrü İĞDELİ',
            'Ar-Ge <B> & {unit}',
            '=1+1',
            'a"b\\c\r\nd',
            "'; --",
            '😀\u2028\ufffd',
        ),
        fc.string({ unit: 'grapheme', minLength: 1 }),
    )
    .filter(value => !containsNationalId(value));
const optionalText = fc.option(text);
const date = fc.nat(1000).map(dayCount => addDays('2025-01-01', dayCount));
const time = fc.nat(1439).map(toTimeString);
const kurus = fc.integer({ min: 0, max: 10000000000 });
const typeId = fc.constantFrom('own-type', ...Object.values(shiftTypes).map(type => type.id));

const buildRows = (idPrefix, fields, deriveFields = () => ({}), constraints = {}) =>
    fc
        .array(fc.record(fields, { noNullPrototype: true }), { maxLength: 6, ...constraints })
        .map(rows =>
            rows.map((row, index) => ({ id: `${idPrefix}-${index}`, ...row, ...deriveFields(index) })),
        );

const shiftEntryFields = { date, start: time, end: time, typeId, note: optionalText };

/** Generates the { settings, tables } that seedServices takes, over every table that holds the user's data. */
export const userDataArbitrary = fc.record({
    settings: fc.record({
        profession: fc.constantFrom(...PROFESSIONS),
        fullName: optionalText,
        address: optionalText,
        taxBracket: fc.option(fc.integer({ min: 1, max: 5 })),
        serviceStartDate: fc.option(date),
        isContractStaff: fc.boolean(),
    }),
    tables: fc.record({
        saved_calculations: buildRows('calculation', { title: text }, () => ({
            type: 'raise',
            inputsJson: '{"currentNet":"60.000","raisePercent":"11","inflationPercent":""}',
            resultJson: '{"amountKurus":6660000}',
            createdAt: TIMESTAMP,
        })),
        overtime_entries: buildRows(
            'overtime',
            { date, durationMinutes: fc.integer({ min: 1, max: 1440 }), note: optionalText },
            () => ({ hourlyRateKurus: 1655 }),
        ),
        shift_types: fc
            .record({ name: text, defaultStart: time, defaultEnd: time, isArchived: fc.boolean() })
            .map(type => [{ ...type, id: 'own-type', color: '#821890', countsAs: 'duty', sortIndex: 7 }]),
        pattern_runs: fc.constant([
            {
                id: RUN_ID,
                sequenceNumber: 1,
                patternKey: 'custom',
                cycleJson: '[{"typeId":"own-type","start":"08:00","end":"20:00"},null]',
                startDate: '2026-01-01',
                endDate: '2026-12-31',
                createdAt: TIMESTAMP,
            },
        ]),
        shift_entries: buildRows('entry', {
            ...shiftEntryFields,
            patternRunId: fc.constantFrom(null, RUN_ID),
        }),
        replaced_shift_entries: buildRows('replaced', shiftEntryFields, () => ({ replacedByRunId: RUN_ID })),
        salary_months: buildRows(
            'month',
            {
                netKurus: kurus,
                isRaiseMonth: fc.boolean(),
                dutyEstimateMonth: fc.constantFrom(null, '2026-01'),
            },
            index => ({ month: addMonths('2026-02', index), createdAt: TIMESTAMP }),
            { minLength: 1 },
        ),
        salary_items: buildRows(
            'item',
            { kind: fc.constantFrom(...SALARY_ITEM_KINDS), label: optionalText, amountKurus: kurus },
            sortIndex => ({ monthId: 'month-0', sortIndex }),
        ),
        petition_drafts: buildRows(
            'draft',
            { valuesJson: text.map(reason => JSON.stringify({ reason })) },
            () => ({ templateId: 'excuseLeave', updatedAt: TIMESTAMP }),
        ),
        leaves: buildRows('leave', { plannedInYear: fc.constantFrom(null, 2025) }, index => ({
            startDate: addDays('2026-03-02', 30 * index),
            endDate: addDays('2026-03-06', 30 * index),
        })),
        leave_carryovers: fc.array(fc.record({ year: fc.constant(2026), dayCount: fc.nat(40) }), {
            maxLength: 1,
        }),
    }),
});
