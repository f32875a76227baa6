import { getCoefficientSet } from '../coefficients';
import { calculateTravelAllowance } from './travelAllowance';

const calculateOctoberAllowance = input =>
    calculateTravelAllowance({ allowanceGrade: 'grade1To4', ...input }, getCoefficientSet('2026-10'));

test('caps two nights at 1.6 times the daily allowance', () => {
    const input = { dayCount: 3, nightCount: 2, nightlyCostKurus: 200000, transportKurus: 100000 };

    expect(calculateOctoberAllowance(input)).toMatchObject({
        grossKurus: 633200,
        deductions: [{ key: 'stampTax', amountKurus: 4806 }],
        netKurus: 628394,
        personalLodgingKurus: 124800,
    });
});

test('lowers the lodging cap from the eleventh night', () => {
    const input = { dayCount: 14, nightCount: 13, nightlyCostKurus: 150000, transportKurus: 180000 };

    expect(calculateOctoberAllowance(input)).toMatchObject({
        grossKurus: 2889000,
        deductions: [{ amountKurus: 21928 }],
        netKurus: 2867072,
    });
});

test('uses the 2027 allowance in January 2027', () => {
    const input = {
        allowanceGrade: 'grade5To15',
        dayCount: 3,
        nightCount: 2,
        nightlyCostKurus: 180000,
        transportKurus: 90000,
    };

    expect(calculateTravelAllowance(input, getCoefficientSet('2027-01'))).toMatchObject({
        grossKurus: 798000,
        deductions: [{ amountKurus: 6057 }],
        netKurus: 791943,
    });
});

test('lowers the lodging cap again from night 91', () => {
    const { earnings } = calculateOctoberAllowance({ dayCount: 92, nightCount: 92, nightlyCostKurus: 50000 });

    expect(earnings.at(-1)).toEqual({ key: 'lodging', count: 2, capKurus: 34400, amountKurus: 68800 });
});

test.each([
    [90, 0, 7740000],
    [91, 0, 7797333],
    [180, 0, 12900000],
    [0, 1, 28667],
    [2, 2, 229333],
    [90, 1, 7759111],
])('pays %i days and %i thirds of a day as %i kuruş', (dayCount, partDayThirds, grossKurus) => {
    expect(calculateOctoberAllowance({ dayCount, partDayThirds }).grossKurus).toBe(grossKurus);
});

test.each([
    ['181 days', { dayCount: 181 }],
    ['a part day after day 180', { dayCount: 180, partDayThirds: 1 }],
    ['more nights than days', { dayCount: 2, nightCount: 3 }],
])('rejects %s', (_name, input) => {
    expect(() => calculateOctoberAllowance(input)).toThrow(RangeError);
});
