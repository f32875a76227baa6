import fc from 'fast-check';
import { isValidSavedCalculation, listCalculationTexts } from './savedCalculations';
import { CALCULATOR_TYPES } from './tools';

const TRAVEL_INPUTS = {
    month: '2026-10',
    allowanceGrade: 'grade1To4',
    dayCount: '3',
    partDayThirds: 0,
    transportCost: '1.000',
    nightCount: '2',
    nightlyCost: '',
};

const buildRow = (changes, inputChanges) => ({
    type: 'travel',
    title: 'Ankara',
    inputsJson: JSON.stringify({ ...TRAVEL_INPUTS, ...inputChanges }),
    resultJson: '{"amountKurus":355283}',
    ...changes,
});

test('accepts a pay calculation', () => {
    expect(isValidSavedCalculation(buildRow())).toBe(true);
});

test('accepts a leave calculation with a day count', () => {
    const inputsJson =
        '{"serviceStartDate":null,"completedYears":"12","hasDisability":false,"inputMode":"years"}';

    expect(isValidSavedCalculation({ type: 'leave', inputsJson, resultJson: '{"dayCount":30}' })).toBe(true);
});

test.each(
    [
        ['an unknown type', { type: 'constructor' }],
        ['the inputs of another type', { type: 'duty' }],
        ['truncated JSON', { inputsJson: '{"month":' }],
        ['a fractional amount', { resultJson: '{"amountKurus":1.5}' }],
        ['an impossible month', {}, { month: '2026-13' }],
        ['an unknown grade', {}, { allowanceGrade: 'grade0' }],
        ['a number in place of text', {}, { dayCount: 3 }],
        ['a missing field', {}, { nightCount: undefined }],
        ['an unknown field', {}, { note: 'text' }],
    ].map(([name, changes, inputChanges]) => [name, buildRow(changes, inputChanges)]),
)('rejects %s', (_name, row) => {
    expect(isValidSavedCalculation(row)).toBe(false);
});

test('rejects arbitrary JSON without throwing', () => {
    const rows = fc.record({
        type: fc.constantFrom(...CALCULATOR_TYPES),
        inputsJson: fc.json(),
        resultJson: fc.json(),
    });

    fc.assert(fc.property(rows, row => !isValidSavedCalculation(row)));
});

test('lists the title and the typed fields as user text', () => {
    expect(listCalculationTexts(buildRow())).toEqual(['Ankara', '3', '1.000', '2', '']);
});
