// Schemas of the values that stored formats share.
import * as v from 'valibot';
import { isValidDate } from '../utils/dates';

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const dateSchema = v.pipe(v.string(), v.check(isValidDate));

export const monthSchema = v.pipe(
    v.string(),
    v.check(month => isValidDate(`${month}-01`)),
);

export const timeSchema = v.pipe(v.string(), v.isoTime());

export const timestampSchema = v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check(timestamp => !Number.isNaN(Date.parse(timestamp))),
);
