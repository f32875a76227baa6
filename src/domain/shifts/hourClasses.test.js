import fc from 'fast-check';
import { addDays, toTimeString } from '../../utils/dates';
import { allocatePayableMinutes, classifyMinutes } from './hourClasses';
import { getShiftInterval, getShiftMinutes } from './shiftTime';

const classifyHours = (date, start, end) => {
    const { day, night, bayramDay, bayramNight } = classifyMinutes([getShiftInterval({ date, start, end })]);
    return [day, night, bayramDay, bayramNight].map(minutes => minutes / 60);
};

test.each([
    ['an ordinary day', '2026-10-05', [12, 12, 0, 0]],
    ['the day before an eve', '2026-10-27', [12, 12, 0, 0]],
    ['an eve', '2026-10-28', [5, 0, 7, 12]],
    ['the last day of a bayram', '2026-10-29', [0, 8, 12, 4]],
    ['the day before a bayram without an eve', '2026-04-22', [12, 4, 0, 8]],
    ['the middle of Kurban', '2026-05-28', [0, 0, 12, 12]],
    ['1 January', '2027-01-01', [12, 12, 0, 0]],
    ['1 May', '2026-05-01', [12, 12, 0, 0]],
    ['15 July', '2026-07-15', [12, 12, 0, 0]],
    ['the day before European clocks go back', '2026-10-24', [12, 12, 0, 0]],
    ['the day before American clocks go forward', '2026-03-07', [12, 12, 0, 0]],
])('splits 08:00–08:00 on %s into day, night, bayram day and bayram night', (_name, date, expectedHours) => {
    expect(classifyHours(date, '08:00', '08:00')).toEqual(expectedHours);
});

test('splits at the minute', () => {
    expect(classifyHours('2026-10-05', '19:30', '20:15')).toEqual([0.5, 0.25, 0, 0]);
});

test('the classes of any entry sum to its duration', () => {
    const timeArbitrary = fc.integer({ min: 0, max: 1439 }).map(toTimeString);
    const dateArbitrary = fc.integer({ min: 0, max: 1500 }).map(dayCount => addDays('2025-12-01', dayCount));

    fc.assert(
        fc.property(fc.record({ date: dateArbitrary, start: timeArbitrary, end: timeArbitrary }), entry => {
            const { day, night, bayramDay, bayramNight } = classifyMinutes([getShiftInterval(entry)]);

            expect(day + night + bayramDay + bayramNight).toBe(getShiftMinutes(entry));
        }),
        { numRuns: 2000 },
    );
});

test('allocates payable minutes to the highest increase first', () => {
    const minutesByClass = { day: 500, night: 300, bayramDay: 100, bayramNight: 50 };

    expect(allocatePayableMinutes(minutesByClass, 200)).toEqual({
        bayramNight: 50,
        bayramDay: 100,
        night: 50,
        day: 0,
    });
});
