import { calculateInflationDifference, calculateRaise, findPreviousAgreedRaise } from './raise';

test('compounds the raise and the inflation difference', () => {
    expect(calculateRaise({ currentNetKurus: 6000000, raisePercent: 11, inflationPercent: 6.85 })).toEqual({
        raiseKurus: 660000,
        inflationKurus: 456210,
        increaseKurus: 1116210,
        combinedPercent: 18.6,
        newNetKurus: 7116210,
    });
});

test('rounds the combined rate to a hundredth of a percent', () => {
    expect(calculateRaise({ raisePercent: 7, inflationPercent: 6.09 }).combinedPercent).toBe(13.52);
});

test('derives the inflation difference from CPI and the previous agreed raise', () => {
    expect(calculateInflationDifference({ cpiPercent: 17.76, previousRaisePercent: 11 })).toBe(6.09);
});

test('gives no inflation difference when CPI is below the agreed raise', () => {
    expect(calculateInflationDifference({ cpiPercent: 5, previousRaisePercent: 7 })).toBe(0);
});

test.each([
    ['2026-07', 11],
    ['2026-10', 7],
    ['2027-01', 7],
    ['2026-01', undefined],
    ['2040-01', undefined],
])('finds the agreed raise before the raise of %s: %s', (month, percent) => {
    expect(findPreviousAgreedRaise(month)?.percent).toBe(percent);
});
