import { buildPresetCycle } from './cycles';
import {
    findBlockingRun,
    findRangeError,
    getRangeEndDate,
    listPlannedShifts,
    planPatternDays,
} from './patternPlan';

const listShiftTexts = (patternKey, startDate, endDate, { startIndex, leaves, keptEntries } = {}) => {
    const pattern = { cycle: buildPresetCycle(patternKey, '08:00'), startIndex, startDate, endDate };
    return listPlannedShifts(planPatternDays(pattern, leaves), keptEntries).map(
        ({ date, start, end }) => `${date} ${start}-${end}`,
    );
};

describe('planned shifts', () => {
    test('repeats 12/24 every 36 hours', () => {
        expect(listShiftTexts('on12Off24', '2026-11-01', '2026-11-04')).toEqual([
            '2026-11-01 08:00-20:00',
            '2026-11-02 20:00-08:00',
            '2026-11-04 08:00-20:00',
        ]);
    });

    test.each([
        ['2026-03-07', '2026-03-09'],
        ['2026-03-28', '2026-03-30'],
        ['2026-10-24', '2026-10-26'],
        ['2026-10-31', '2026-11-02'],
    ])('keeps the start time of 12/36 across the DST change between %s and %s', (startDate, endDate) => {
        expect(listShiftTexts('on12Off36', startDate, endDate)).toEqual([
            `${startDate} 08:00-20:00`,
            `${endDate} 08:00-20:00`,
        ]);
    });

    test('repeats 24/48 every third day across a leap day', () => {
        expect(listShiftTexts('on24Off48', '2028-02-27', '2028-03-04')).toEqual([
            '2028-02-27 08:00-08:00',
            '2028-03-01 08:00-08:00',
            '2028-03-04 08:00-08:00',
        ]);
    });

    test('starts from the chosen day of the cycle', () => {
        expect(listShiftTexts('on12Off24', '2026-11-01', '2026-11-03', { startIndex: 1 })).toEqual([
            '2026-11-01 20:00-08:00',
            '2026-11-03 08:00-20:00',
        ]);
    });

    test('skips leave days without moving the later shifts', () => {
        const leaves = [{ startDate: '2026-11-03', endDate: '2026-11-05' }];

        expect(listShiftTexts('on12Off36', '2026-11-01', '2026-11-07', { leaves })).toEqual([
            '2026-11-01 08:00-20:00',
            '2026-11-07 08:00-20:00',
        ]);
    });

    test('skips the dates of kept entries', () => {
        const keptEntries = [{ date: '2026-11-01' }];

        expect(listShiftTexts('on12Off36', '2026-11-01', '2026-11-03', { keptEntries })).toEqual([
            '2026-11-03 08:00-20:00',
        ]);
    });
});

describe('range', () => {
    test.each([
        ['2026-10-14', 1, '2026-11-13'],
        ['2026-10-31', 1, '2026-11-30'],
        ['2028-02-29', 12, '2029-02-28'],
        ['2026-11-01', 3, '2027-01-31'],
        ['2027-03-01', 12, '2028-02-29'],
    ])('from %s for %i months ends on %s', (startDate, monthCount, expectedDate) => {
        expect(getRangeEndDate(startDate, monthCount)).toBe(expectedDate);
    });

    test.each([
        [1, '2026-11-01'],
        [366, '2027-11-01'],
    ])('accepts a day count of %i', (_dayCount, endDate) => {
        expect(findRangeError({ startDate: '2026-11-01', endDate })).toBeNull();
    });

    test('rejects 367 days', () => {
        expect(findRangeError({ startDate: '2026-11-01', endDate: '2027-11-02' })).toEqual({
            key: 'patterns.errors.rangeTooLong',
            maximum: 366,
            dayCount: 367,
        });
    });

    test('rejects an end before the start', () => {
        expect(findRangeError({ startDate: '2026-11-01', endDate: '2026-10-31' })).toEqual({
            key: 'errors.endBeforeStart',
        });
    });
});

describe('findBlockingRun', () => {
    const olderRun = { sequenceNumber: 1, startDate: '2026-11-01', endDate: '2026-11-30' };
    const overlappingRun = { sequenceNumber: 2, startDate: '2026-11-30', endDate: '2026-12-31' };
    const adjacentRun = { sequenceNumber: 2, startDate: '2026-12-01', endDate: '2026-12-31' };

    test('returns a newer run that shares one day', () => {
        expect(findBlockingRun(olderRun, [overlappingRun, olderRun])).toBe(overlappingRun);
    });

    test('ignores a newer run that shares no day', () => {
        expect(findBlockingRun(olderRun, [adjacentRun, olderRun])).toBeUndefined();
    });

    test('ignores an older run', () => {
        expect(findBlockingRun(overlappingRun, [overlappingRun, olderRun])).toBeUndefined();
    });
});
