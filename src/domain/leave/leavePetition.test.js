import { buildLeavePetitionValues } from './leavePetition';

const buildValues = yearCharges =>
    buildLeavePetitionValues({
        leave: { startDate: '2027-01-25', endDate: '2027-02-05' },
        chargedDayCount: 12,
        returnDate: '2027-02-08',
        yearCharges,
    });

test('fills the petition from the plan', () => {
    expect(buildValues([{ year: 2026, dayCount: 12 }])).toEqual({
        leaveYear: '2026',
        startDate: '2027-01-25',
        dayCount: '12',
        returnDate: '2027-02-08',
    });
});

test('names both years when two balances are charged', () => {
    expect(
        buildValues([
            { year: 2026, dayCount: 5 },
            { year: 2027, dayCount: 7 },
        ]).leaveYear,
    ).toBe('2026 ve 2027');
});

test('names the year of the start date when the balance is unknown', () => {
    expect(buildValues([]).leaveYear).toBe('2027');
});
