import { getRequiredMinutes } from './requiredHours';

const getRequiredHours = (month, leaves = []) => getRequiredMinutes(month, leaves) / 60;

test('requires 8 hours a weekday in a month without holidays', () => {
    expect(getRequiredHours('2026-11')).toBe(168);
});

test('requires 5 hours on an eve and none on a holiday', () => {
    expect(getRequiredHours('2026-10')).toBe(165);
});

test('requires nothing on an eve that falls on a weekend', () => {
    expect(getRequiredHours('2027-05')).toBe(144);
});

test('subtracts only the weekdays of a leave', () => {
    expect(getRequiredHours('2026-10', [{ startDate: '2026-10-09', endDate: '2026-10-12' }])).toBe(149);
});

test('subtracts a holiday inside a leave once', () => {
    expect(getRequiredHours('2026-10', [{ startDate: '2026-10-28', endDate: '2026-11-06' }])).toBe(152);
});
