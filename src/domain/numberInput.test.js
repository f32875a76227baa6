import fc from 'fast-check';
import { formatHoursInput, formatMoney, formatMoneyInput } from '../utils/numberFormat';
import { MAX_MONEY_KURUS } from './fieldRules';
import { parseHoursInput, parseIntegerInput, parseMoneyInput, parsePercentInput } from './numberInput';

const kurusAmounts = fc.integer({ min: 0, max: MAX_MONEY_KURUS });

describe('parseMoneyInput', () => {
    test.each([
        '44250,75',
        '44250.75',
        '44.250,75',
        '44,250.75',
        '₺44.250,75',
        '44 250,75 TL',
        ' 44\u00a0250,75 ₺ ',
        '44.250,75tl',
    ])('reads %j as 4425075 kuruş', text => {
        expect(parseMoneyInput(text)).toBe(4425075);
    });

    test.each(['40.000', '40,000', '40 000'])('reads the separator in %j as a thousands separator', text => {
        expect(parseMoneyInput(text)).toBe(4000000);
    });

    test.each([
        ['7,', 700],
        ['7,5', 750],
        [',5', 50],
        ['1.234.', 123400],
    ])('reads the unfinished %j as %i kuruş', (text, kurus) => {
        expect(parseMoneyInput(text)).toBe(kurus);
    });

    test.each(['1.234.56', '44250,755', '0,500', '12.34,56', '1 2', '₺', ','])(
        'rejects the ambiguous %j',
        text => {
            expect(parseMoneyInput(text)).toBeNull();
        },
    );

    test('returns the amount that formatMoney formatted', () => {
        fc.assert(fc.property(kurusAmounts, kurus => parseMoneyInput(formatMoney(kurus)) === kurus));
    });

    test('returns the amount that formatMoneyInput formatted', () => {
        fc.assert(fc.property(kurusAmounts, kurus => parseMoneyInput(formatMoneyInput(kurus)) === kurus));
    });
});

describe('parseHoursInput', () => {
    test.each([
        ['7,5', 7.5],
        ['7.5', 7.5],
        ['7,', 7],
        ['7:', 7],
        ['7:30', 7.5],
        ['1:10', 70 / 60],
        ['24 saat', 24],
    ])('reads %j as %d hours', (text, hours) => {
        expect(parseHoursInput(text)).toBeCloseTo(hours, 10);
    });

    test.each(['1:60', '1:5', '1.000'])('rejects the ambiguous %j', text => {
        expect(parseHoursInput(text)).toBeNull();
    });

    test('returns the minutes that formatHoursInput formatted', () => {
        fc.assert(
            fc.property(fc.integer({ min: 0, max: 744 * 60 }), minutes => {
                expect(parseHoursInput(formatHoursInput(minutes / 60)) * 60).toBeCloseTo(minutes, 6);
            }),
        );
    });
});

test.each(['7,5', '7.5', '%7,5', '7,5 %'])('parsePercentInput reads %j as 7.5', text => {
    expect(parsePercentInput(text)).toBe(7.5);
});

test('parseIntegerInput rejects a fraction', () => {
    expect(parseIntegerInput('2,5')).toBeNull();
});

describe.each([parseMoneyInput, parseHoursInput, parsePercentInput, parseIntegerInput])('%p', parseText => {
    test.each(['1,2,3', 'abc', '-5', '1e3'])('rejects %j', text => {
        expect(parseText(text)).toBeNull();
    });
});
