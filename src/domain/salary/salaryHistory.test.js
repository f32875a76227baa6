import { formatSalaryChange } from '../../utils/salaryFormat';
import {
    calculateChange,
    getLockOutcome,
    getMonthlyChange,
    getNewRecordMonth,
    getRaiseChange,
    lockOlderMonths,
} from './salaryHistory';

const buildRecord = (month, netKurus, isRaiseMonth = false) => ({ id: month, month, netKurus, isRaiseMonth });

describe('calculateChange', () => {
    test.each([
        ['an increase', 40_000_00, 44_000_00, '+₺4.000 (+%10)'],
        ['a decrease', 77_200_00, 76_500_00, '−₺700 (−%0,9)'],
        ['a change with kuruş', 40_000_00, 44_250_75, '+₺4.250,75 (+%10,6)'],
        ['a half rounded away from zero', 40_000_00, 39_420_00, '−₺580 (−%1,5)'],
        ['an equal net', 40_000_00, 40_000_00, 'Değişmedi'],
        ['a change from zero without a percentage', 0, 44_000_00, '+₺44.000'],
        ['a change to zero', 40_000_00, 0, '−₺40.000 (−%100)'],
        ['a change too small for a percentage', 40_000_00, 39_999_99, '−₺0,01'],
    ])('gives %s', (_name, baseKurus, currentKurus, expected) => {
        expect(formatSalaryChange(calculateChange(baseKurus, currentKurus))).toBe(expected);
    });
});

describe('getMonthlyChange', () => {
    test('treats December and January as consecutive', () => {
        const history = [buildRecord('2027-01', 44_000_00), buildRecord('2026-12', 40_000_00)];

        expect(getMonthlyChange(history, 0)).toMatchObject({ amountKurus: 4_000_00, hasGap: false });
    });

    test('compares with the latest earlier record across a gap', () => {
        const history = [buildRecord('2026-09', 44_000_00), buildRecord('2026-06', 40_000_00)];

        expect(getMonthlyChange(history, 0)).toMatchObject({
            baseMonth: '2026-06',
            percent: 10,
            hasGap: true,
        });
    });

    test('is null for the oldest record', () => {
        expect(getMonthlyChange([buildRecord('2026-09', 44_000_00)], 0)).toBeNull();
    });

    test('has no figures when the earlier record is locked', () => {
        const history = lockOlderMonths(
            [buildRecord('2026-09', 44_000_00), buildRecord('2026-08', 40_000_00)],
            1,
        );

        expect(getMonthlyChange(history, 0)).toEqual({ baseMonth: '2026-08', isLocked: true });
    });
});

describe('getRaiseChange', () => {
    const history = [
        buildRecord('2026-08', 61_000_00),
        buildRecord('2026-07', 60_000_00, true),
        buildRecord('2026-06', 50_000_00),
        buildRecord('2026-01', 48_000_00, true),
        buildRecord('2025-12', 40_000_00),
    ];

    test.each([
        [
            'after the second raise',
            0,
            { baseMonth: '2026-06', raiseMonth: '2026-07', amountKurus: 11_000_00 },
        ],
        ['in a raise month', 1, { baseMonth: '2026-06', raiseMonth: '2026-07', amountKurus: 10_000_00 }],
        ['between two raises', 2, { baseMonth: '2025-12', raiseMonth: '2026-01', amountKurus: 10_000_00 }],
    ])('compares with the record before the latest raise %s', (_name, index, expected) => {
        expect(getRaiseChange(history, index)).toMatchObject(expected);
    });

    test('is null before the first raise', () => {
        expect(getRaiseChange(history, 4)).toBeNull();
    });

    test('is null when the raise month is the oldest record', () => {
        expect(getRaiseChange(history.slice(0, 2), 0)).toBeNull();
    });

    test('has no figures when the record before the raise is locked', () => {
        expect(getRaiseChange(lockOlderMonths(history, 2), 0)).toEqual({
            baseMonth: '2026-06',
            raiseMonth: '2026-07',
            isLocked: true,
        });
    });
});

describe('getNewRecordMonth', () => {
    test('is the current month without records', () => {
        expect(getNewRecordMonth([], '2026-10')).toBe('2026-10');
    });

    test('is January after a December record', () => {
        expect(getNewRecordMonth([buildRecord('2026-12', 1)], '2027-03')).toBe('2027-01');
    });
});

describe('getLockOutcome', () => {
    const history = [buildRecord('2026-09', 1), buildRecord('2026-07', 1)];

    test('locks nothing below the limit', () => {
        expect(getLockOutcome(history, '2020-01', 3)).toEqual({ isLocked: false, displacedMonth: null });
    });

    test.each(['2026-10', '2026-08'])('displaces the oldest unlocked month for %s', month => {
        expect(getLockOutcome(history, month, 2)).toEqual({ isLocked: false, displacedMonth: '2026-07' });
    });

    test('locks a month older than every unlocked one', () => {
        expect(getLockOutcome(history, '2026-06', 2)).toEqual({ isLocked: true, displacedMonth: null });
    });

    test('displaces nothing when an unlocked month is saved again', () => {
        expect(getLockOutcome(lockOlderMonths(history, 1), '2026-08', 2)).toEqual({
            isLocked: false,
            displacedMonth: null,
        });
    });
});
