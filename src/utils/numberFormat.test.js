import { formatHours, formatMoney, formatMoneyChange, formatPercentChange } from './numberFormat';

test.each([
    [4425075, '₺44.250,75'],
    [0, '₺0,00'],
    [-15402, '−₺154,02'],
])('formats %i kuruş as %s', (kurus, text) => {
    expect(formatMoney(kurus)).toBe(text);
});

test.each([
    [400000, '+₺4.000'],
    [-70050, '−₺700,50'],
    [0, '₺0'],
])('formats a change of %i kuruş as %s', (kurus, text) => {
    expect(formatMoneyChange(kurus)).toBe(text);
});

test.each([
    [10, '+%10'],
    [-0.9, '−%0,9'],
])('formats a change of %d percent as %s', (percent, text) => {
    expect(formatPercentChange(percent)).toBe(text);
});

test.each([
    [48, '48 saat'],
    [7.5, '7,5 saat'],
    [7.33, '7,33 saat'],
    [70 / 60, '1 sa 10 dk'],
    [20 / 60, '20 dk'],
])('formats %d hours as %s', (hours, text) => {
    expect(formatHours(hours)).toBe(text);
});
