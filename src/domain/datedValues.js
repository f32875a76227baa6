// Legal values by group. A group is a list of consecutive periods, each { periodStart, periodEnd, values }, where a
// value is { value, evidence, source }. A null periodEnd means that the period lasts until the rule changes.
// `source` names the document that issued the value, and is omitted when that document is not known.
import budget from '../data/rates/budget.json';
import coefficients from '../data/rates/coefficients.json';
import deductions from '../data/rates/deductions.json';
import duty from '../data/rates/duty.json';
import lessons from '../data/rates/lessons.json';
import lodging from '../data/rates/lodging.json';
import raises from '../data/rates/raises.json';
import tax from '../data/rates/tax.json';
import sources from '../data/sources.json';
import { mapValues } from '../utils/collections';
import { getFirstDate } from '../utils/dates';

export const VALUE_GROUPS = { coefficients, raises, budget, tax, deductions, lessons, duty, lodging };
export const EVIDENCE_LEVELS = ['statute', 'multipleSources', 'singleSource', 'assumed'];

/** Returns the period that contains `month`, the newest one after the last, or null before the first. */
export const findPeriod = (periods, month) =>
    periods.filter(period => period.periodStart <= getFirstDate(month)).at(-1) ?? null;

export const isPeriodOutdated = (period, month) =>
    period.periodEnd !== null && period.periodEnd < getFirstDate(month);

/** Returns an object from value name to decimal string. */
export const getPeriodValues = period => mapValues(period.values, ({ value }) => value);

/** Lists the distinct { label, reference, secondarySources } that `citedValues` name in their `source`. */
export const listSources = citedValues =>
    [...new Set(citedValues.map(({ source }) => source))].filter(Boolean).map(sourceId => sources[sourceId]);
