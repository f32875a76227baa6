import { getCoefficientSet } from './coefficients';

test('has no values before 2026', () => {
    expect(getCoefficientSet('2025-12')).toBeNull();
});

test.each([
    ['2026-01', '1.387871', '22.722793'],
    ['2026-06', '1.387871', '22.722793'],
    ['2026-07', '1.575512', '25.794915'],
    ['2026-12', '1.575512', '25.794915'],
])('selects the coefficients of %s', (month, salaryCoefficient, baseSalaryCoefficient) => {
    expect(getCoefficientSet(month)).toMatchObject({
        salaryCoefficient,
        baseSalaryCoefficient,
        periods: { coefficients: { isOutdated: false } },
    });
});

test('keeps the newest coefficient after its period and marks only that group as outdated', () => {
    expect(getCoefficientSet('2027-01')).toMatchObject({
        salaryCoefficient: '1.575512',
        periods: {
            coefficients: { periodStart: '2026-07-01', periodEnd: '2026-12-31', isOutdated: true },
            budget: { periodStart: '2027-01-01', isOutdated: false },
            tax: { periodStart: '2027-01-01', isOutdated: false },
        },
    });
});

test('never marks a period without an end as outdated', () => {
    expect(getCoefficientSet('2040-01').periods.lessons.isOutdated).toBe(false);
});

test('derives unrounded duty rates for every title group', () => {
    expect(getCoefficientSet('2026-10').dutyHourRates).toEqual({
        specialist: '252.08192',
        physician: '228.44924',
        dentistPharmacist: '204.81656',
        healthGraduate: '157.5512',
        healthHighSchool: '133.91852',
        healthOther: '102.40828',
        teacher: '220.57168',
        generalOvertime: '16.55',
        police: '16.55',
    });
});

test.each([
    ['2026-10', ['850', '860', '870', '880', '890']],
    ['2027-01', ['1160', '1170', '1190', '1200', '1210']],
])('selects the daily allowances of %s', (month, allowances) => {
    expect(Object.values(getCoefficientSet(month).dailyAllowance)).toEqual(allowances);
});

test('pairs each tax rate with the limit of its year', () => {
    expect(getCoefficientSet('2027-01').taxBrackets).toEqual([
        { limit: '240000', rate: '0.15' },
        { limit: '500000', rate: '0.20' },
        { limit: '1900000', rate: '0.27' },
        { limit: '6700000', rate: '0.35' },
        { limit: null, rate: '0.40' },
    ]);
});
