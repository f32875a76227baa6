import {
    addDays,
    addMonths,
    addMonthsToDate,
    countDaysBetween,
    getLastDate,
    getWeekStartDate,
    isValidDate,
    listDates,
    toDateString,
} from './dates';

test('keeps the local date at 00:30', () => {
    expect(toDateString(new Date(2026, 10, 1, 0, 30))).toBe('2026-11-01');
});

test('gives February as the month after 31 January', () => {
    expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
});

test('steps from December to January', () => {
    expect(addMonths('2026-12', 1)).toBe('2027-01');
});

test.each([
    ['2026-03-08', '2026-03-09'],
    ['2026-03-29', '2026-03-30'],
    ['2026-10-25', '2026-10-26'],
    ['2026-11-01', '2026-11-02'],
])('adds one day to the DST transition date %s', (date, nextDate) => {
    expect(addDays(date, 1)).toBe(nextDate);
});

test('counts 366 days across a leap year', () => {
    expect(countDaysBetween('2028-01-01', '2029-01-01')).toBe(366);
});

test('starts the week of a Sunday on the Monday before it', () => {
    expect(getWeekStartDate('2026-11-01')).toBe('2026-10-26');
});

test('ends a leap February on the 29th', () => {
    expect(getLastDate('2028-02')).toBe('2028-02-29');
});

test('lists both ends of a date range', () => {
    expect(listDates('2026-10-31', '2026-11-01')).toEqual(['2026-10-31', '2026-11-01']);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '01.01.2027'])('rejects the date %s', text => {
    expect(isValidDate(text)).toBe(false);
});
