const { buildSampleInputs } = require('../../dev/sampleData/petitionInputs');
const { buildDraft } = require('../../src/domain/petitions/drafts');
const { getTemplate } = require('../../src/domain/petitions/templates');
const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

const openPetitions = async (app, seedOptions) => {
    await app.open(seedOptions);
    await app.openTab('Dilekçe');
};

test('petition list', async ({ app, page }) => {
    await openPetitions(app);
    await captureScreen(page, 'petitions-list');
    await app.typeText('Dilekçe ara', 'NOBET');
    await captureScreen(page, 'petitions-search');
    await app.typeText('Dilekçe ara', 'istifa');
    await captureScreen(page, 'petitions-search-empty');
});

test('petition form', async ({ app, page }) => {
    await openPetitions(app, { sample: 'health' });
    await app.press(/^Yıllık izin,/);
    await captureScreen(page, 'petitions-form');
    await app.pickDateTime('İzin başlangıcı', '2026-11-02');
    await app.typeText('İzin süresi', '5');
    await app.pickDateTime('Göreve dönüş tarihi', '2026-11-10');
    await captureScreen(page, 'petitions-form-shortcuts', { scrollTo: app.getField('İznin ait olduğu yıl') });
    await app.choose('Önizleme');
    await captureScreen(page, 'petitions-preview');
    await app.press('Geri');
    await captureScreen(page, 'petitions-discard');
});

test('petition form without a Profile', async ({ app, page }) => {
    await openPetitions(app, { isPremium: true });
    await app.press(/^Vefat izni,/);
    await app.choose('Önizleme');
    await captureScreen(page, 'petitions-preview-empty');
    await app.press('PDF');
    await captureScreen(page, 'petitions-form-errors');
    await app.press(/^Yakınlığı: /);
    await captureScreen(page, 'petitions-form-choice');
    await app.choose('Eşimin babası');
    await app.waitForSheetToClose();
    await app.typeText('Kurumu', 'Örnek Halk Eğitimi Merkezi');
    await app.typeText('Sicil No', '11111111110');
    await captureScreen(page, 'petitions-form-profile', { scrollTo: app.getField('Adres') });
    await captureScreen(page, 'petitions-form-document', { scrollTo: app.getButton(/^Dilekçe tarihi: /) });
});

test('petition with two signatures and long text', async ({ app, page }) => {
    const inputs = {
        ...buildSampleInputs(getTemplate('dutySwap')),
        colleagueTitle: 'Veri Hazırlama ve Kontrol İşletmeni',
        attachments: 'Sınav giriş belgesi\nÖğrenci belgesi',
    };
    const draft = buildDraft({
        id: 'draft',
        templateId: 'dutySwap',
        inputs,
        updatedAt: '2026-10-13T09:00:00.000Z',
    });
    await openPetitions(app, { isPremium: true, tables: { petition_drafts: [draft] } });
    await app.press(/^Taslaklar/);
    await app.press(/^Nöbet değişimi,/);
    await captureScreen(page, 'petitions-preview-swap', {
        scrollTo: app.getText('Değişimi kabul ediyorum.'),
    });
    await app.press('PDF');
    await captureScreen(page, 'petitions-pdf');
});

test('petition drafts', async ({ app, page }) => {
    await openPetitions(app, { isPremium: true });
    await app.press(/^Taslaklar/);
    await captureScreen(page, 'petitions-drafts-empty');
    await openPetitions(app, { sample: 'health' });
    await app.press(/^Taslaklar/);
    await captureScreen(page, 'petitions-drafts-locked');
    await openPetitions(app, { sample: 'health', isPremium: true });
    await app.press(/^Taslaklar/);
    await captureScreen(page, 'petitions-drafts');
    await app.press(/^Öğrenim değişikliği,/);
    await captureScreen(page, 'petitions-form-draft');
});

test('petition drafts load failure', async ({ app, page }) => {
    await openPetitions(app, { isPremium: true });
    await app.runInPreview(({ services }) => services.database.execute('DROP TABLE petition_drafts'));
    await app.press(/^Taslaklar/);
    await captureScreen(page, 'petitions-drafts-error');
});
