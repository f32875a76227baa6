import { calculateOvertimePay, summarizeOvertime } from './overtime';

test('rounds an exact half kuruş up', () => {
    expect(calculateOvertimePay({ totalMinutes: 90, hourlyRateKurus: 10005 })).toBe(15008);
});

test('pays 1 hour 10 minutes exactly', () => {
    expect(calculateOvertimePay({ totalMinutes: 70, hourlyRateKurus: 6000 })).toBe(7000);
});

test('converts each 8 hours to one day of leave', () => {
    expect(summarizeOvertime([{ durationMinutes: 600 }, { durationMinutes: 430 }])).toEqual({
        totalMinutes: 1030,
        leaveDayCount: 2,
        remainingMinutes: 70,
    });
});
