import { assertNoNationalId, containsNationalId } from './nationalId';

test.each([
    '11111111110',
    'TC:11111111110.',
    '111 111 111 10',
    '111\u00a0111\u00a0111\u00a010',
    '11111111110 5 gün',
    '12345678901',
])('finds a national ID in %j', text => {
    expect(containsNationalId(text)).toBe(true);
});

test.each([
    '05321234567',
    '0532 123 45 67',
    '+90 532 123 45 67',
    '1111111111',
    '111111111100',
    '11111  111110',
    '14.10.2026 08:00',
])('finds no national ID in %j', text => {
    expect(containsNationalId(text)).toBe(false);
});

test('assertNoNationalId throws when one text holds a national ID', () => {
    expect(() => assertNoNationalId([null, 'Elif', '11111111110'])).toThrow('national ID');
});
