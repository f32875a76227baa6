import * as v from 'valibot';
import { timeSchema } from '../valueSchemas';
import { MAX_CYCLE_DAY_COUNT, hasShift } from './cycles';

const shiftSchema = v.strictObject({
    typeId: v.pipe(v.string(), v.nonEmpty()),
    start: timeSchema,
    end: timeSchema,
});

/** The parsed value of pattern_runs.cycleJson. A typeId is not a foreign key, so it may name a type that is not stored. */
export const cycleSchema = v.pipe(
    v.array(v.nullable(shiftSchema)),
    v.maxLength(MAX_CYCLE_DAY_COUNT),
    v.check(hasShift, 'A cycle must contain at least one shift'),
);
