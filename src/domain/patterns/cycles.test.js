import fc from 'fast-check';
import * as v from 'valibot';
import seededTypes from '../../data/shiftTypes.json';
import { toTimeString } from '../../utils/dates';
import {
    CUSTOM_PATTERN_KEY,
    PATTERN_KEYS,
    assignShiftTypes,
    buildPresetCycle,
    findOverlappingDayIndex,
    replaceUnavailableTypes,
} from './cycles';
import { cycleSchema } from './cycleSchema';

const { duty24, duty16, dayShift, nightShift, other } = seededTypes;
const DAY = { typeId: dayShift.id, start: '08:00', end: '20:00' };
const NIGHT = { typeId: nightShift.id, start: '20:00', end: '08:00' };

const listTimes = cycle => cycle.map(day => day && `${day.start}-${day.end}`);

const presetCycleArbitrary = fc
    .tuple(fc.constantFrom(...PATTERN_KEYS.filter(key => key !== CUSTOM_PATTERN_KEY)), fc.nat(1439))
    .map(([patternKey, startMinute]) => buildPresetCycle(patternKey, toTimeString(startMinute)));

describe('buildPresetCycle', () => {
    test.each([
        ['on12Off24', '08:00', ['08:00-20:00', '20:00-08:00', null]],
        ['on12Off24', '20:00', ['20:00-08:00', null, '08:00-20:00']],
        ['on12Off24', '00:00', ['00:00-12:00', '12:00-00:00', null]],
        ['on12Off36', '19:30', ['19:30-07:30', null]],
        ['on24Off48', '09:00', ['09:00-09:00', null, null]],
    ])('lays out %s from %s', (patternKey, startTime, expectedTimes) => {
        expect(listTimes(buildPresetCycle(patternKey, startTime))).toEqual(expectedTimes);
    });

    test('gives three-shift two days of each shift and two rest days', () => {
        expect(listTimes(buildPresetCycle('threeShift', '08:00'))).toEqual([
            '08:00-16:00',
            '08:00-16:00',
            '16:00-00:00',
            '16:00-00:00',
            '00:00-08:00',
            '00:00-08:00',
            null,
            null,
        ]);
    });

    test('uses the 24-hour duty type for 24/48', () => {
        expect(buildPresetCycle('on24Off48', '08:00')[0].typeId).toBe(duty24.id);
    });

    test.each([
        ['05:59', 'Gece', nightShift],
        ['06:00', 'Gündüz', dayShift],
        ['15:59', 'Gündüz', dayShift],
        ['16:00', 'Gece', nightShift],
    ])('gives a shift that starts at %s the type %s', (startTime, _name, expectedType) => {
        expect(buildPresetCycle('on12Off36', startTime)[0].typeId).toBe(expectedType.id);
    });

    test('never builds overlapping shifts', () => {
        fc.assert(fc.property(presetCycleArbitrary, cycle => findOverlappingDayIndex(cycle) === -1));
    });
});

test('assigns a type to every day of the same shift and to no other', () => {
    const cycle = assignShiftTypes([DAY, DAY, NIGHT, null], { 0: other.id });

    expect(cycle.map(day => day?.typeId)).toEqual([other.id, other.id, nightShift.id, undefined]);
});

test('finds an overlap between the last day and the first day of the next repetition', () => {
    expect(findOverlappingDayIndex([{ ...DAY, start: '07:00' }, null, NIGHT])).toBe(2);
});

describe('replaceUnavailableTypes', () => {
    const getTypeId = (typeId, types) => replaceUnavailableTypes([{ ...DAY, typeId }], types)[0].typeId;

    test('keeps a renamed type', () => {
        expect(getTypeId(duty24.id, [duty16, { ...duty24, name: 'Tam gün' }])).toBe(duty24.id);
    });

    test('replaces an archived type with one that counts the same', () => {
        expect(getTypeId(duty24.id, [other, { ...duty24, isArchived: true }, duty16])).toBe(duty16.id);
    });

    test('replaces a deleted seeded type with one that counts the same', () => {
        expect(getTypeId(duty24.id, [other, duty16])).toBe(duty16.id);
    });

    test('replaces an unknown type with the first active type', () => {
        expect(getTypeId('deleted', [{ ...duty24, isArchived: true }, other])).toBe(other.id);
    });
});

describe('cycleSchema', () => {
    test('accepts every preset cycle', () => {
        fc.assert(fc.property(presetCycleArbitrary, cycle => v.is(cycleSchema, cycle)));
    });

    test.each([
        ['an empty cycle', []],
        ['only rest days', [null, null]],
        ['43 days', Array(43).fill(DAY)],
        ['an invalid time', [{ ...DAY, end: '24:00' }]],
        ['an unknown field', [{ ...DAY, note: 'text' }]],
        ['an object', { days: [DAY] }],
    ])('rejects %s', (_description, value) => {
        expect(v.is(cycleSchema, value)).toBe(false);
    });
});
