import {
    createDateRule,
    createDurationRule,
    createHoursRule,
    createMoneyRule,
    createPercentRule,
    createTextRule,
    readFields,
} from './fieldRules';

test('reads an empty optional number as 0', () => {
    expect(createMoneyRule()(' ')).toEqual({ value: 0 });
});

test('rejects an empty required number', () => {
    expect(createMoneyRule({ isRequired: true })('').error.key).toBe('errors.required');
});

test('rejects 0 in a positive field', () => {
    expect(createMoneyRule({ isPositive: true })('0,00').error.key).toBe('errors.mustBePositive');
});

test('accepts 100 million lira', () => {
    expect(createMoneyRule()('100.000.000')).toEqual({ value: 10000000000 });
});

test('rejects one kuruş more than 100 million lira', () => {
    expect(createMoneyRule()('100.000.000,01').error.key).toBe('errors.moneyTooLarge');
});

test('names the maximum when hours exceed it', () => {
    expect(createHoursRule({ maximum: 200 })('200:01').error).toEqual({
        key: 'errors.tooManyHours',
        maximum: 200,
    });
});

test('reads a duration as whole minutes', () => {
    expect(createDurationRule({ maximum: 24 })('1:10')).toEqual({ value: 70 });
});

test('rejects a duration that is not whole minutes', () => {
    expect(createDurationRule({ maximum: 24 })('1,33').error.key).toBe('errors.fractionalMinutes');
});

test('rejects a percentage above 100', () => {
    expect(createPercentRule()('100,01').error.key).toBe('errors.percentOutOfRange');
});

test('rejects text longer than 200 characters', () => {
    expect(createTextRule()('a'.repeat(201)).error.key).toBe('errors.textTooLong');
});

test('rejects text that holds a national ID', () => {
    expect(createTextRule()('Sicil 11111111110').error.key).toBe('errors.nationalId');
});

test('rejects a date after today', () => {
    expect(createDateRule({ today: '2027-01-10' })('2027-01-11').error.key).toBe('errors.futureDate');
});

test('readFields returns no values while one field is invalid', () => {
    const rules = { net: createMoneyRule(), raise: createPercentRule() };

    expect(readFields(rules, { net: '100', raise: 'abc' }).values).toBeNull();
});

test('readFields passes an input without a rule through', () => {
    expect(readFields({}, { isContractStaff: true }).values).toEqual({ isContractStaff: true });
});
