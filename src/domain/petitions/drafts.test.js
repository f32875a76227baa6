import fc from 'fast-check';
import * as v from 'valibot';
import { buildSampleInputs } from '../../../dev/sampleData/petitionInputs';
import { composePetition } from './composePetition';
import { buildDraft, getDraftInputs, listDraftTexts, petitionDraftSchema } from './drafts';
import { createInputs, readInputs } from './inputs';
import { TEMPLATES } from './templates';

const today = '2026-10-14';
const DRAFT = {
    id: 'draft',
    templateId: 'bereavementLeave',
    valuesJson: '{}',
    updatedAt: '2026-10-14T06:00:00.000Z',
};

test.each(TEMPLATES)('accepts a saved $id draft unchanged', template => {
    const draft = buildDraft({ ...DRAFT, templateId: template.id, inputs: buildSampleInputs(template) });

    expect(v.parse(petitionDraftSchema, draft)).toEqual(draft);
});

test.each([
    ['an unknown template', { templateId: 'resignation' }],
    ['text that is not JSON', { valuesJson: '{' }],
    ['null values', { valuesJson: 'null' }],
    ['an array of values', { valuesJson: '[]' }],
    ['an unknown field', { valuesJson: '{"constructor":"x"}' }],
    ['a number', { valuesJson: '{"dayCount":7}' }],
    ['an impossible date', { valuesJson: '{"deathDate":"2026-02-30"}' }],
    ['an unknown option', { valuesJson: '{"relationship":"uncle"}' }],
    ['text over 2,000 characters', { valuesJson: JSON.stringify({ leaveAddress: 'a'.repeat(2001) }) }],
    ['an unreadable timestamp', { updatedAt: 'dün' }],
])('rejects a draft with %s', (_description, changes) => {
    expect(v.safeParse(petitionDraftSchema, { ...DRAFT, ...changes }).success).toBe(false);
});

test('drops text hidden under a repeated key', () => {
    const valuesJson = '{"unit":"11111111110","unit":"Acil"}';

    expect(v.parse(petitionDraftSchema, { ...DRAFT, valuesJson }).valuesJson).toBe('{"unit":"Acil"}');
});

test('lists the texts of a draft without its empty fields', () => {
    expect(listDraftTexts({ valuesJson: '{"unit":"Acil","phone":null}' })).toEqual(['Acil']);
});

test.each(TEMPLATES)('composes any $id draft without printing a missing value', template => {
    const input = fc.oneof(
        fc.string({ unit: fc.constantFrom(...'aİ 1,.:\n{}[]-') }),
        fc.constantFrom(null, '5', '1900-01-01', '9999-12-31'),
    );
    const inputsArbitrary = fc.record(Object.fromEntries(template.fields.map(({ key }) => [key, input])));

    fc.assert(
        fc.property(inputsArbitrary, storedInputs => {
            const givenInputs = getDraftInputs(buildDraft({ ...DRAFT, inputs: storedInputs }));
            const inputs = createInputs(template, { givenInputs, settings: {}, today });

            expect(
                JSON.stringify(composePetition(template, readInputs(template, inputs, today))),
            ).not.toMatch(/undefined|null|NaN/);
        }),
    );
});
