import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import * as v from 'valibot';
import { PROFILE_TEXT_FIELDS } from '../profile';
import { listPlaceholderKeys } from './placeholders';
import { TEMPLATES, TEMPLATE_IDS, searchTopics } from './templates';

const text = v.pipe(v.string(), v.nonEmpty());

const fieldSchema = v.strictObject({
    key: text,
    label: text,
    type: v.picklist(['text', 'date', 'number']),
    required: v.boolean(),
    section: text,
    profileKey: v.optional(v.picklist([...PROFILE_TEXT_FIELDS, 'serviceStartDate'])),
    multiline: v.optional(v.boolean()),
    options: v.optional(v.array(v.strictObject({ value: text, label: text, text: v.optional(text) }))),
    format: v.optional(v.picklist(['name', 'address', 'addressee', 'phone', 'list', 'money', 'hours'])),
    unit: v.optional(v.picklist(['day', 'month'])),
    maximum: v.optional(v.number()),
    notBefore: v.optional(text),
    derive: v.optional(
        v.strictObject({
            rule: v.picklist(['today', 'addressee', 'year', 'offsetDate', 'annualLeaveReturnDate']),
            source: v.optional(text),
            dayCount: v.optional(v.number()),
        }),
    ),
    defaultValue: v.optional(text),
    suggestions: v.optional(v.array(text)),
    example: v.optional(text),
    hint: v.optional(text),
});

const templateSchema = v.object({
    id: text,
    title: text,
    shortTitle: text,
    summary: text,
    icon: v.picklist(Object.keys(glyphMap)),
    premium: v.boolean(),
    subject: text,
    note: text,
    usualAttachments: v.array(text),
    fields: v.array(fieldSchema),
    body: text,
});

const getPageText = ({ date, addressee, body, signatures, contact }) =>
    [date, addressee, body, ...signatures.flatMap(Object.values), contact].join('\n');

const searchTitles = query =>
    searchTopics(query).flatMap(topic => topic.templates.map(({ shortTitle }) => shortTitle));

test('bundles 24 templates with distinct ids', () => {
    expect([TEMPLATE_IDS.length, new Set(TEMPLATE_IDS).size]).toEqual([24, 24]);
});

test('has 8 free templates', () => {
    expect(TEMPLATES.filter(template => !template.premium).map(template => template.id)).toEqual([
        'annualLeave',
        'excuseLeave',
        'sickLeave',
        'bereavementLeave',
        'dutySwap',
        'shiftChange',
        'maternityLeave',
        'paternityLeave',
    ]);
});

describe.each(TEMPLATES)('$id', template => {
    const fieldKeys = template.fields.map(field => field.key);

    test('has the documented format', () => {
        expect(v.safeParse(templateSchema, template).issues).toBeUndefined();
    });

    test('declares every placeholder and uses every field', () => {
        const usedKeys = new Set([...listPlaceholderKeys(getPageText(template)), 'attachments']);

        expect([...usedKeys].sort()).toEqual([...fieldKeys].sort());
    });

    test('attaches no suffix to a placeholder', () => {
        expect(getPageText(template)).not.toMatch(/\}\]?[\p{L}'’]/u);
    });

    test('uses optional fields only in optional clauses', () => {
        const keysOutsideClauses = listPlaceholderKeys(getPageText(template).replace(/\[.*?\]/g, ''));

        expect(
            template.fields.filter(field => !field.required && keysOutsideClauses.includes(field.key)),
        ).toEqual([]);
    });

    test('derives a field only from an earlier one', () => {
        const hasLateSource = ({ derive }, index) =>
            derive?.source && !fieldKeys.slice(0, index).includes(derive.source);

        expect(template.fields.filter(hasLateSource)).toEqual([]);
    });

    test('compares dates only with declared fields', () => {
        expect(
            template.fields.filter(({ notBefore }) => notBefore && !fieldKeys.includes(notBefore)),
        ).toEqual([]);
    });
});

test.each(['izin', 'İZİN', 'IZIN', 'yillik', ' izin  yıllık '])(
    'finds annual leave by searching "%s"',
    query => {
        expect(searchTitles(query)).toContain('Yıllık izin');
    },
);

test('finds a title that has only the inflected form "izni" by searching "izin"', () => {
    expect(searchTitles('babalık izin')).toEqual(['Babalık izni']);
});

test('finds a template by its everyday name', () => {
    expect(searchTitles('ücretsiz')).toEqual(['Aylıksız izin', 'Aylıksız doğum izni']);
});
