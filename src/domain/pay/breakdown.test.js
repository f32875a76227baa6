/* global BigInt */
import fc from 'fast-check';
import { sumBy } from '../../utils/collections';
import { getCoefficientSet } from '../coefficients';
import { ALLOWANCE_GRADES, EDUCATION_LEVELS, TAX_BRACKETS, TITLE_GROUPS } from '../profile';
import { DUTY_HOUR_FIELDS, calculateDutyPay } from './dutyPay';
import { LESSON_HOUR_FIELDS, calculateExtraLessonPay } from './extraLessonPay';
import { calculateRaise } from './raise';
import { calculateTravelAllowance } from './travelAllowance';

const minutes = fc.nat(200 * 60);
const hours = minutes.map(minuteCount => minuteCount / 60);
const kurus = fc.nat(1_000_000_00);
const percent = fc.nat(10000).map(hundredths => hundredths / 100);
const coefficientSets = fc.constantFrom('2026-01', '2026-10', '2027-01').map(getCoefficientSet);
const taxpayer = { taxBracket: fc.constantFrom(...TAX_BRACKETS), isContractStaff: fc.boolean() };

const buildHourFields = fields => Object.fromEntries(fields.map(field => [field, hours]));

const lessonInputs = fc.record({
    ...buildHourFields(LESSON_HOUR_FIELDS),
    ...taxpayer,
    educationLevel: fc.constantFrom(...EDUCATION_LEVELS),
});
const dutyInputs = fc.record({
    ...buildHourFields(DUTY_HOUR_FIELDS),
    ...taxpayer,
    titleGroup: fc.constantFrom(...TITLE_GROUPS),
    isHighRiskUnit: fc.boolean(),
});
const travelInputs = fc
    .record({
        allowanceGrade: fc.constantFrom(...ALLOWANCE_GRADES),
        dayCount: fc.nat(179),
        partDayThirds: fc.nat(2),
        transportKurus: kurus,
        nightCount: fc.nat(179),
        nightlyCostKurus: kurus,
    })
    .filter(input => input.nightCount <= input.dayCount);

const sumLines = lines => sumBy(lines, line => line.amountKurus);

describe.each([
    ['extra lesson', calculateExtraLessonPay, lessonInputs],
    ['duty', calculateDutyPay, dutyInputs],
    ['travel', calculateTravelAllowance, travelInputs],
])('a %s breakdown', (_name, calculatePay, inputs) => {
    const payResults = fc.tuple(inputs, coefficientSets).map(([input, set]) => calculatePay(input, set));

    test('has earnings that add up to gross', () => {
        fc.assert(fc.property(payResults, pay => sumLines(pay.earnings) === pay.grossKurus));
    });

    test('has net and deductions that add up to gross', () => {
        fc.assert(fc.property(payResults, pay => pay.netKurus + sumLines(pay.deductions) === pay.grossKurus));
    });

    test('has only whole, non-negative kuruş', () => {
        const isWholeKurus = ({ amountKurus }) => Number.isSafeInteger(amountKurus) && amountKurus >= 0;

        fc.assert(fc.property(payResults, pay => [...pay.earnings, ...pay.deductions].every(isWholeKurus)));
    });
});

test('an hourly line equals the same formula in integer arithmetic', () => {
    const denominator = 60n * 10000n;

    fc.assert(
        fc.property(minutes, minuteCount => {
            const numerator = BigInt(minuteCount) * 140n * 1575512n;
            const pay = calculateExtraLessonPay({ dayHours: minuteCount / 60 }, getCoefficientSet('2026-10'));

            expect(pay.grossKurus).toBe(Number((numerator + denominator / 2n) / denominator));
        }),
    );
});

test('the lines of a raise add up to the new net', () => {
    const inputs = fc.record({ currentNetKurus: kurus, raisePercent: percent, inflationPercent: percent });

    fc.assert(
        fc.property(inputs, input => {
            const raise = calculateRaise(input);

            expect(input.currentNetKurus + raise.raiseKurus + raise.inflationKurus).toBe(raise.newNetKurus);
        }),
    );
});
