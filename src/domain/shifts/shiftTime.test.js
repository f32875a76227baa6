import { findOverlappingEntries, getShiftMinutes, isOvernightShift } from './shiftTime';

describe('getShiftMinutes', () => {
    test.each([
        ['08:00', '16:00', 480],
        ['20:00', '08:00', 720],
        ['08:00', '08:00', 1440],
        ['16:00', '00:00', 480],
        ['00:00', '08:00', 480],
        ['08:10', '08:09', 1439],
    ])('%s to %s lasts %i minutes', (start, end, expectedMinutes) => {
        expect(getShiftMinutes({ start, end })).toBe(expectedMinutes);
    });
});

test('puts an end equal to the start on the next day', () => {
    expect(isOvernightShift({ start: '08:00', end: '08:00' })).toBe(true);
});

describe('findOverlappingEntries', () => {
    const night = { id: 'night', date: '2026-10-10', start: '20:00', end: '08:00' };

    test('finds a conflict across midnight', () => {
        const morning = { id: 'morning', date: '2026-10-11', start: '07:00', end: '15:00' };

        expect(findOverlappingEntries(morning, [night])).toEqual([night]);
    });

    test('accepts an entry that starts when the other ends', () => {
        const morning = { id: 'morning', date: '2026-10-11', start: '08:00', end: '16:00' };

        expect(findOverlappingEntries(morning, [night])).toEqual([]);
    });

    test('ignores the stored version of the same entry', () => {
        expect(findOverlappingEntries({ ...night, start: '21:00' }, [night])).toEqual([]);
    });
});
