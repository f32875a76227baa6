import { buildSampleInputs } from '../../dev/sampleData/petitionInputs';
import { composePetition } from '../domain/petitions/composePetition';
import { readInputs } from '../domain/petitions/inputs';
import { TEMPLATES, getTemplate } from '../domain/petitions/templates';
import { buildPetitionText } from './petitionText';

const buildText = (templateId, changes, sampleOptions) => {
    const template = getTemplate(templateId);
    const inputs = { ...buildSampleInputs(template, sampleOptions), ...changes };
    return buildPetitionText(composePetition(template, readInputs(template, inputs, '2026-10-14')));
};

test('writes a whole annual leave petition', () => {
    expect(buildText('annualLeave', {}, { hasOptionalInputs: false }).split('\n\n')).toEqual([
        '14.10.2026',
        'IĞDIR DEVLET HASTANESİ BAŞHEKİMLİĞİNE',
        'Konu: Yıllık izin talebi',
        'Iğdır Devlet Hastanesi bünyesinde Sağlık Teknikeri olarak görev yapmaktayım. 657 sayılı Devlet Memurları Kanunu’nun 102. ve 103. maddeleri uyarınca, 2026 yılına ait yıllık iznimin 5 gününü 02.11.2026 tarihinden itibaren kullanmak istiyorum. İznimin bitiminde, 09.11.2026 tarihinde görevime başlayacağım.',
        'İzin süresince bulunacağım adres: Sahil Mah. Martı Sok. No: 4 Ayvalık/Balıkesir',
        'Gereğini arz ederim.',
        'Şükrü İĞDELİ\nSağlık Teknikeri',
        'T.C. Kimlik No: ....................................\nAdres: Bağlar Mah. Çınar Sok. No: 12/5 Merkez/Iğdır',
    ]);
});

describe.each([true, false])('with hasOptionalInputs %s', hasOptionalInputs => {
    test.each(TEMPLATES)('leaves no blank, marker or stray punctuation in $id', ({ id }) => {
        const text = buildText(id, {}, { hasOptionalInputs }).replace(/Kimlik No: \.+/, 'Kimlik No');

        expect(text).not.toMatch(/[[\]{}]| {2}| [.,)]|[.,:]{2}|\(\)|\n{3}| $|^ /m);
    });
});

test('shows an empty required field as a dotted line', () => {
    expect(buildText('annualLeave', { leaveAddress: ' ' })).toContain(
        'bulunacağım adres: ...................\n',
    );
});

test('prints braces, brackets and replacement patterns as typed', () => {
    expect(buildText('annualLeave', { unit: 'Ar-Ge <B> & {unit} [x] $&' })).toContain(
        ' Ar-Ge <B> & {unit} [x] $& bünyesinde',
    );
});

test.each(['Taşınıyorum', 'Taşınıyorum.'])('ends the reason "%s" with one full stop', reason => {
    expect(buildText('excuseLeave', { reason })).toContain('Mazeretim: Taşınıyorum.\n');
});

test('capitalizes a name that was typed in lower case', () => {
    expect(buildText('annualLeave', { fullName: 'ilknur  ışıl çelik' })).toContain('İlknur Işıl ÇELİK');
});

test('prints one attachment without a number', () => {
    expect(buildText('sickLeave', { attachments: 'Rapor\n' })).toMatch(/\n\nEk: Rapor$/);
});

test('numbers several attachments once, even if the user numbered them', () => {
    expect(buildText('sickLeave', { attachments: '1. Rapor\n\n- Reçete' })).toMatch(
        /\n\nEkler:\n1\. Rapor\n2\. Reçete$/,
    );
});

test('prints no attachment heading for a lone dash', () => {
    expect(buildText('sickLeave', { attachments: '-' })).not.toMatch(/^Ek(ler)?:/m);
});

test('adds the consent and signature of the colleague to a duty swap', () => {
    expect(buildText('dutySwap')).toContain(
        'Şükrü İĞDELİ\nSağlık Teknikeri\n\nDeğişimi kabul ediyorum.\nAyşe ÇELİK\nSağlık Teknikeri',
    );
});

test.each(['ışıl ipek çelik', 'IŞIL İPEK ÇELİK'])('signs %j with only the surname in capitals', fullName => {
    expect(buildText('sickLeave', { fullName })).toContain('Işıl İpek ÇELİK');
});

test('prints money in Turkish format', () => {
    expect(buildText('travelAllowanceClaim', { claimAmount: '₺12450.5' })).toContain(
        ' 12.450,50 TL tutarındaki',
    );
});

test.each(TEMPLATES)('never prints a national ID typed in a field of $id', ({ id, fields }) => {
    const typedFields = fields.filter(field => field.type !== 'date' && !field.options);

    const leakingFields = typedFields.filter(({ key }) =>
        /111.?111.?11/.test(buildText(id, { [key]: '11111111110' })),
    );

    expect(leakingFields).toEqual([]);
});
