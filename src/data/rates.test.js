import Big from 'big.js';
import * as v from 'valibot';
import { EVIDENCE_LEVELS, VALUE_GROUPS, findPeriod, getPeriodValues } from '../domain/datedValues';
import { calculateRaise } from '../domain/pay/raise';
import { dateSchema } from '../domain/valueSchemas';
import { addDays, getMonth } from '../utils/dates';
import legalRules from './legalRules.json';
import sources from './sources.json';

// A raise is agreed in advance; these two are known only once its period starts.
const OPTIONAL_VALUE_NAMES = ['inflationDifferencePercent', 'totalRaisePercent'];

const valueSchema = v.strictObject({
    value: v.pipe(v.string(), v.regex(/^\d+(\.\d+)?$/)),
    evidence: v.picklist(EVIDENCE_LEVELS),
    source: v.optional(v.picklist(Object.keys(sources))),
});
const sourceSchema = v.strictObject({
    label: v.pipe(v.string(), v.nonEmpty()),
    reference: v.pipe(v.string(), v.url(), v.startsWith('https://')),
    secondarySources: v.array(v.string()),
});

const buildPeriodSchema = valueNames =>
    v.strictObject({
        periodStart: v.pipe(dateSchema, v.endsWith('-01')),
        periodEnd: v.nullable(dateSchema),
        values: v.strictObject(
            Object.fromEntries(
                valueNames.map(name => [
                    name,
                    OPTIONAL_VALUE_NAMES.includes(name) ? v.optional(valueSchema) : valueSchema,
                ]),
            ),
        ),
    });

const listIssues = (schema, data) =>
    (v.safeParse(schema, data).issues ?? []).map(issue => `${v.getDotPath(issue)}: ${issue.message}`);

describe.each(Object.entries(VALUE_GROUPS))('%s', (_group, periods) => {
    test('has the same cited values in every period', () => {
        const periodSchema = buildPeriodSchema(Object.keys(periods[0].values));

        expect(listIssues(v.array(periodSchema), periods)).toEqual([]);
    });

    test('has consecutive periods from 1 January 2026', () => {
        const daysAfterEnds = periods.slice(0, -1).map(period => addDays(period.periodEnd, 1));

        expect(periods.map(period => period.periodStart)).toEqual(['2026-01-01', ...daysAfterEnds]);
    });
});

test.each(['coefficients', 'raises', 'budget', 'tax'])('the last period of %s has an end date', group => {
    const { periodStart, periodEnd } = VALUE_GROUPS[group].at(-1);

    expect(periodEnd > periodStart).toBe(true);
});

test('every legal rule has a key and an evidence level', () => {
    const ruleSchema = v.strictObject({ key: v.string(), ...v.omit(valueSchema, ['value']).entries });

    expect(listIssues(v.record(v.string(), v.array(ruleSchema)), legalRules)).toEqual([]);
});

describe('citations', () => {
    const citations = [
        ...Object.values(VALUE_GROUPS).flatMap(periods =>
            periods.flatMap(({ values }) => Object.values(values)),
        ),
        ...Object.values(legalRules).flat(),
    ];
    const listCitations = evidence => citations.filter(citation => citation.evidence === evidence);

    test('a value read in a statute names that statute', () => {
        expect(listCitations('statute').filter(({ source }) => !source?.startsWith('law'))).toEqual([]);
    });

    test('a value from several secondary sources names no document that lacks them', () => {
        const hasTooFewSites = ({ source }) => source && sources[source].secondarySources.length < 2;

        expect(listCitations('multipleSources').filter(hasTooFewSites)).toEqual([]);
    });

    test('an assumption names no source', () => {
        expect(listCitations('assumed').filter(({ source }) => source)).toEqual([]);
    });
});

test('every source has a label and an HTTPS link', () => {
    expect(listIssues(v.record(v.string(), sourceSchema), sources)).toEqual([]);
});

test.each(VALUE_GROUPS.raises.filter(period => period.values.totalRaisePercent))(
    'the total raise of $periodStart compounds its two parts',
    period => {
        const values = getPeriodValues(period);

        const raise = calculateRaise({
            raisePercent: values.agreedRaisePercent,
            inflationPercent: values.inflationDifferencePercent,
        });

        expect(raise.combinedPercent).toBe(Number(values.totalRaisePercent));
    },
);

test.each(VALUE_GROUPS.coefficients.slice(1))(
    'the salary coefficient of $periodStart follows from the previous one and the total raise',
    period => {
        const previousPeriod = findPeriod(
            VALUE_GROUPS.coefficients,
            getMonth(addDays(period.periodStart, -1)),
        );
        const raisePeriod = findPeriod(VALUE_GROUPS.raises, getMonth(period.periodStart));

        const growth = Big(period.values.salaryCoefficient.value).div(
            previousPeriod.values.salaryCoefficient.value,
        );

        expect(growth.toNumber()).toBeCloseTo(1 + raisePeriod.values.totalRaisePercent.value / 100, 3);
    },
);
