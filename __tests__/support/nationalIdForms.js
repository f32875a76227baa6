// Every form that has a text field, and the steps to fill it. CommonJS, because the Jest and Playwright tests share it.
//
// open(app) goes from Home to the form, over `seedOptions`. `validInputs` maps the label of each text field to text
// that the form accepts. `submitLabel` names its button, and finishSave(app) takes any later step of the save.
const { TEMPLATES } = require('../../src/domain/petitions/templates');
const { buildDutyRows } = require('./salaryRows');

const NATIONAL_ID = '11111111110';
const SPACED_NATIONAL_ID = '111 111 111 10';
// The national ID, also with separators between its digits.
const NATIONAL_ID_PATTERN = new RegExp([...NATIONAL_ID].join('[ .,]?'));
const NATIONAL_ID_NAME_PATTERN = /kimlik|tckn|tc_?no|national_?id|identity|citizen/i;

const OVERTIME_ENTRY = { id: 'entry', date: '2026-10-05', durationMinutes: 90, hourlyRateKurus: 10000 };

const pressInOrder = async (app, names) => {
    for (const name of names) {
        await app.press(name);
    }
};

const openFromHome =
    (...names) =>
    app =>
        pressInOrder(app, names);

const openFromTab =
    (tabName, ...names) =>
    async app => {
        await app.openTab(tabName);
        await pressInOrder(app, names);
    };

const saveTitle = async app => {
    await app.typeText('Başlık', 'Ekim hesabı');
    await app.press('Kaydet');
};

const CALCULATOR_SAVE = { submitLabel: 'Kaydet', finishSave: saveTitle };

const CALCULATOR_FORMS = [
    {
        name: 'the extra lesson calculator',
        open: openFromHome('Tüm araçlar', /^Ek ders ve DYK/, 'Hafta sonu, nöbet ve diğerleri'),
        validInputs: {
            'Ek ders': '10',
            DYK: '4',
            'Akşam, hafta sonu ek ders': '2',
            'Akşam, hafta sonu DYK': '2',
            'Özel eğitim': '1',
            'Okul nöbeti': '3',
        },
        ...CALCULATOR_SAVE,
    },
    {
        name: 'the duty calculator',
        open: openFromHome(/^Nöbet ve icap/, 'Gece, bayram ve diğerleri'),
        validInputs: { Nöbet: '48', İcap: '16', Gece: '12', 'Bayram gündüzü': '4', 'Bayram gecesi': '4' },
        ...CALCULATOR_SAVE,
    },
    {
        name: 'the travel calculator',
        open: openFromHome('Tüm araçlar', /^Harcırah/),
        validInputs: { 'Tam gün': '3', 'Yol gideri': '900', 'Gece sayısı': '2', 'Gecelik ücret': '1000' },
        ...CALCULATOR_SAVE,
    },
    {
        name: 'the raise calculator',
        open: openFromHome(/^Zam/),
        validInputs: { 'Şu anki net': '60.000', 'Zam oranı': '7', 'Enflasyon farkı': '5' },
        ...CALCULATOR_SAVE,
    },
    {
        name: 'the inflation sheet',
        open: async app => {
            await app.press(/^Zam/);
            await app.typeText('Şu anki net', '60.000');
            await app.typeText('Zam oranı', '7');
            await app.press('Farkı 6 aylık enflasyondan hesapla');
        },
        validInputs: { '6 aylık enflasyon': '15', 'O dönemin zammı': '7' },
        submitLabel: 'Farkı kullan',
        finishSave: async app => {
            await app.press('Kaydet');
            await saveTitle(app);
        },
    },
    {
        name: 'the overtime calculator',
        seedOptions: { tables: { overtime_entries: [OVERTIME_ENTRY] } },
        open: openFromHome(/^Fazla mesai/),
        validInputs: { 'Saat ücreti': '100' },
        ...CALCULATOR_SAVE,
    },
    {
        name: 'the leave calculator',
        open: async app => {
            await app.press(/^Yıllık izin/);
            await app.choose('Hizmet yılı');
        },
        validInputs: { 'Tamamlanan hizmet yılı': '12' },
        ...CALCULATOR_SAVE,
    },
    {
        name: 'the title of a saved calculation',
        open: async app => {
            await app.press(/^Nöbet ve icap/);
            await app.typeText('Nöbet', '48');
            await app.press('Kaydet');
        },
        validInputs: { Başlık: 'Ekim nöbetleri' },
        submitLabel: 'Kaydet',
    },
];

const RECORD_FORMS = [
    {
        name: 'the Profile',
        seedOptions: { settings: { fullName: 'Elif Yılmaz' } },
        open: openFromHome('Ayarlar', /Elif Yılmaz/),
        validInputs: {
            'Adı Soyadı': 'Elif Demir',
            Unvanı: 'Hemşire',
            Kurumu: 'Örnek Devlet Hastanesi',
            Birimi: 'Dahiliye',
            'Sicil No': '735204',
            Adres: 'Lale Cad. No: 12 Ankara',
        },
        submitLabel: 'Kaydet',
    },
    {
        name: 'an overtime entry',
        seedOptions: { tables: { overtime_entries: [OVERTIME_ENTRY] } },
        open: openFromHome(/^Fazla mesai/, /Mesai ekle/),
        validInputs: { Süre: '2', 'Not (isteğe bağlı)': 'Sayım' },
        submitLabel: 'Ekle',
    },
    {
        name: 'the leave carryover',
        seedOptions: { settings: { serviceStartDate: '2019-04-15' } },
        open: openFromHome(/^Yıllık izin/, 'Devreden izni gir'),
        validInputs: { '1 Ocak 2026 tarihinde kalan gün': '6' },
        submitLabel: 'Kaydet',
    },
    {
        name: 'a shift entry',
        open: openFromTab('Takvim', /^17 Ekim /),
        validInputs: { Not: 'Acil servis' },
        submitLabel: 'Kaydet',
    },
    {
        name: 'a shift type',
        open: openFromTab('Takvim', /^Nöbet ve vardiya türleri/, 'Tür ekle'),
        validInputs: { 'Türün adı': 'Akşam' },
        submitLabel: 'Kaydet',
    },
    {
        name: 'a duty swap',
        seedOptions: { tables: { shift_entries: buildDutyRows(['2026-10-17']) } },
        open: async app => {
            await openFromTab('Takvim', /^17 Ekim /, /^Nöbet 24/, /^Nöbet değişimi/)(app);
            await app.pickDateTime('Yeni tarih', '2026-10-20');
        },
        validInputs: { 'Meslektaşınızın adı soyadı': 'Ayşe Demir' },
        submitLabel: 'Taşı ve dilekçeyi aç',
    },
    {
        name: 'a salary month',
        open: async app => {
            await openFromTab('Maaş', 'Ay ekle', 'Kalem ekle')(app);
            await app.choose('Kesinti');
        },
        validInputs: { 'Net maaş': '60.000', '1. kalemin tutarı': '250', '1. kalemin açıklaması': 'Aidat' },
        submitLabel: 'Kaydet',
    },
];

const PETITION_FORMS = TEMPLATES.map(template => ({
    name: `the ${template.id} petition`,
    seedOptions: { isPremium: true },
    open: openFromTab('Dilekçe', new RegExp(`^${template.shortTitle},`)),
    validInputs: Object.fromEntries(
        template.fields
            .filter(field => field.type !== 'date' && !field.options)
            .map(field => [field.label, field.type === 'number' ? '5' : 'Örnek']),
    ),
    submitLabel: 'Taslağı kaydet',
}));

const fillFields = async (app, inputs) => {
    for (const [label, text] of Object.entries(inputs)) {
        await app.typeText(label, text);
    }
};

/** Types `text` into each of the fields named by `labels`. */
const fillEveryField = (app, labels, text) =>
    fillFields(app, Object.fromEntries(labels.map(label => [label, text])));

module.exports = {
    FORMS: [...CALCULATOR_FORMS, ...RECORD_FORMS, ...PETITION_FORMS],
    NATIONAL_ID,
    NATIONAL_ID_NAME_PATTERN,
    NATIONAL_ID_PATTERN,
    SPACED_NATIONAL_ID,
    fillEveryField,
    fillFields,
    pressInOrder,
};
