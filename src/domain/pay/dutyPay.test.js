import { getCoefficientSet } from '../coefficients';
import { calculateDutyPay, listDutyValueGroups } from './dutyPay';

const calculateOctoberPay = input =>
    calculateDutyPay({ titleGroup: 'healthGraduate', taxBracket: 1, ...input }, getCoefficientSet('2026-10'));

const listAmounts = lines => lines.map(line => line.amountKurus);

describe('health groups', () => {
    test.each([
        ['48 duty hours', { dutyHours: 48 }, 756246, 5740, 750506],
        ['24 night hours', { dutyHours: 48, nightHours: 24 }, 794058, 6027, 788031],
        ['a high-risk unit', { dutyHours: 48, nightHours: 24, isHighRiskUnit: true }, 1191087, 9040, 1182047],
        [
            'a duty on an eve',
            { dutyHours: 24, bayramDayHours: 7, bayramNightHours: 12 },
            476592,
            3617,
            472975,
        ],
        [
            'a specialist on call',
            { titleGroup: 'specialist', dutyHours: 24, onCallHours: 48 },
            1088994,
            8265,
            1080729,
        ],
        [
            'every increase together',
            { dutyHours: 75, nightHours: 59, bayramDayHours: 12, bayramNightHours: 4, isHighRiskUnit: true },
            2018231,
            15318,
            2002913,
        ],
    ])('calculates gross, stamp tax and net for %s', (_name, input, grossKurus, stampTaxKurus, netKurus) => {
        expect(calculateOctoberPay(input)).toMatchObject({
            grossKurus,
            deductions: [{ key: 'stampTax', amountKurus: stampTaxKurus }],
            netKurus,
        });
    });

    test('applies the night increase to the high-risk rate', () => {
        const pay = calculateOctoberPay({ dutyHours: 48, nightHours: 24, isHighRiskUnit: true });

        expect(listAmounts(pay.earnings)).toEqual([756246, 378123, 56718]);
    });

    test('gives on-call hours no high-risk increase', () => {
        expect(calculateOctoberPay({ onCallHours: 16, isHighRiskUnit: true }).grossKurus).toBe(100833);
    });

    test('pays hours beyond the annulled 130-hour cap', () => {
        expect(calculateOctoberPay({ dutyHours: 240 }).grossKurus).toBe(3781229);
    });

    test('deducts social security and no income tax from contract staff', () => {
        expect(calculateOctoberPay({ dutyHours: 48, isContractStaff: true }).deductions).toMatchObject([
            { key: 'socialSecurity', amountKurus: 105874 },
            { key: 'stampTax', amountKurus: 5740 },
        ]);
    });

    test('charges income tax on the school duty line only', () => {
        const pay = calculateOctoberPay({ dutyHours: 48, schoolDutyHours: 10, isContractStaff: true });

        expect(pay.deductions).toContainEqual({ key: 'incomeTax', percent: 15, amountKurus: 28454 });
    });
});

describe('other groups', () => {
    test('pays a teacher’s duty and school duty hours as one school duty line', () => {
        expect(
            calculateOctoberPay({ titleGroup: 'teacher', dutyHours: 4, schoolDutyHours: 6 }),
        ).toMatchObject({
            earnings: [{ key: 'schoolDutyHours', hours: 10, amountKurus: 220572 }],
            netKurus: 185812,
        });
    });

    test.each(['generalOvertime', 'police'])('values %s hours at the yearly overtime rate', titleGroup => {
        expect(calculateOctoberPay({ titleGroup, dutyHours: 10 })).toMatchObject({
            grossKurus: 16550,
            deductions: [{ amountKurus: 2483 }, { amountKurus: 126 }],
            netKurus: 13941,
        });
    });

    test('rounds an exact half kuruş up for a duration that is a repeating decimal', () => {
        const hours = 1 / 6 + 1 / 3 + 1;

        expect(calculateOctoberPay({ titleGroup: 'police', dutyHours: hours }).grossKurus).toBe(2483);
    });

    test.each(['teacher', 'generalOvertime', 'police'])('lists on-call hours of %s as unpaid', titleGroup => {
        expect(calculateOctoberPay({ titleGroup, onCallHours: 12 }).earnings).toEqual([
            { key: 'unpaidOnCallHours', hours: 12, amountKurus: 0 },
        ]);
    });

    test('ignores the increases of the health groups', () => {
        const input = { titleGroup: 'police', dutyHours: 10, nightHours: 10, isHighRiskUnit: true };

        expect(calculateOctoberPay(input).grossKurus).toBe(16550);
    });

    test('does not depend on the salary coefficient at the overtime rate', () => {
        expect(listDutyValueGroups({ titleGroup: 'police' })).toEqual(['budget', 'tax']);
    });
});
