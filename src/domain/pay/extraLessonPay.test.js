import { getCoefficientSet } from '../coefficients';
import { calculateExtraLessonPay, getSchoolDutyHourLimit } from './extraLessonPay';

const OCTOBER = getCoefficientSet('2026-10');
const BACHELOR = { educationLevel: 'bachelor', taxBracket: 1 };
const MIXED_HOURS = { dayHours: 60, dykEveningHours: 16, schoolDutyHours: 12 };

test.each([
    ['10 day hours', { dayHours: 10 }, 220572, [33086, 1674], 185812],
    ['20 day hours', { dayHours: 20 }, 441143, [66171, 3348], 371624],
    ['day, weekend DYK and school duty hours', MIXED_HOURS, 2344362, [351654, 17794], 1974914],
    [
        'a master’s degree in the second bracket',
        { ...MIXED_HOURS, educationLevel: 'master', taxBracket: 2 },
        2489939,
        [497988, 18899],
        1973052,
    ],
    ['contract staff', { dayHours: 10, isContractStaff: true }, 220572, [30880, 28454, 1674], 159564],
])('calculates gross, deductions and net for %s', (_name, input, grossKurus, deductions, netKurus) => {
    const pay = calculateExtraLessonPay({ ...BACHELOR, ...input }, OCTOBER);

    expect(pay).toMatchObject({
        grossKurus,
        deductions: deductions.map(amountKurus => ({ amountKurus })),
        netKurus,
    });
});

test.each([
    ['dayHours', 264686],
    ['eveningHours', 283592],
    ['dykHours', 529372],
    ['dykEveningHours', 567184],
    ['specialEducationHours', 330858],
    ['schoolDutyHours', 220572],
])('pays 10 %s with a doctorate as %i kuruş', (field, amountKurus) => {
    const pay = calculateExtraLessonPay({ educationLevel: 'doctorate', [field]: 10 }, OCTOBER);

    expect(pay.earnings).toEqual([{ key: field, hours: 10, amountKurus }]);
});

test('uses the coefficient of the first half-year for June', () => {
    const pay = calculateExtraLessonPay({ ...BACHELOR, dayHours: 10 }, getCoefficientSet('2026-06'));

    expect(pay.grossKurus).toBe(194302);
});

test('returns an empty breakdown without hours', () => {
    expect(calculateExtraLessonPay(BACHELOR, OCTOBER)).toEqual({
        earnings: [],
        deductions: [],
        grossKurus: 0,
        netKurus: 0,
    });
});

test.each([
    ['2027-02', 12],
    ['2026-10', 15],
    ['2026-11', 18],
])('limits school duty in %s to %i hours', (month, hours) => {
    expect(getSchoolDutyHourLimit(month, getCoefficientSet(month))).toBe(hours);
});
