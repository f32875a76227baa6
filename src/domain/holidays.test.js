import { getHoliday, hasReligiousHolidayDates, isFullHoliday, isWorkingDay } from './holidays';
import { listDates } from '../utils/dates';

test('lists the full holidays of 2026', () => {
    expect(listDates('2026-01-01', '2026-12-31').filter(isFullHoliday)).toEqual([
        '2026-01-01',
        '2026-03-20',
        '2026-03-21',
        '2026-03-22',
        '2026-04-23',
        '2026-05-01',
        '2026-05-19',
        '2026-05-27',
        '2026-05-28',
        '2026-05-29',
        '2026-05-30',
        '2026-07-15',
        '2026-08-30',
        '2026-10-29',
    ]);
});

test.each([
    ['2026-03-19', 'ramazan'],
    ['2026-05-26', 'kurban'],
    ['2026-10-28', 'republic'],
    ['2027-03-08', 'ramazan'],
    ['2027-05-15', 'kurban'],
    ['2028-02-25', 'ramazan'],
    ['2028-05-04', 'kurban'],
])('marks %s as the eve of %s', (date, key) => {
    expect(getHoliday(date)).toEqual({ key, isBayram: true, isEve: true });
});

test.each([
    ['2027-01-01', false],
    ['2027-04-23', true],
    ['2027-05-01', false],
    ['2026-05-19', true],
    ['2027-07-15', false],
    ['2027-08-30', true],
    ['2027-10-29', true],
])('sets isBayram of %s to %s', (date, isBayram) => {
    expect(getHoliday(date).isBayram).toBe(isBayram);
});

test('returns null on an ordinary day', () => {
    expect(getHoliday('2026-10-14')).toBeNull();
});

test('returns one full holiday when Kurban and 19 May coincide', () => {
    expect(getHoliday('2027-05-19')).toEqual({ key: 'kurban', isBayram: true, isEve: false });
});

test('returns the fixed holidays of a year without religious dates', () => {
    expect(getHoliday('2035-04-23').key).toBe('nationalSovereignty');
});

test('has religious holiday dates from 2026 to 2028', () => {
    expect([2025, 2026, 2027, 2028, 2029].filter(hasReligiousHolidayDates)).toEqual([2026, 2027, 2028]);
});

test.each([
    ['a weekday', '2026-10-27', true],
    ['an eve', '2026-10-28', true],
    ['a full holiday', '2026-10-29', false],
    ['a Saturday', '2026-10-31', false],
])('isWorkingDay on %s (%s) is %s', (_description, date, expected) => {
    expect(isWorkingDay(date)).toBe(expected);
});
