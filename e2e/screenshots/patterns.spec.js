const seededTypes = require('../../src/data/shiftTypes.json');
const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

const OWN_ENTRIES = ['2026-10-17', '2026-10-21', '2026-11-02'].map(date => ({
    id: date,
    date,
    start: '16:00',
    end: '08:00',
    typeId: seededTypes.duty16.id,
}));

const openEditor = async (app, tables) => {
    await app.open({ isPremium: true, tables });
    await app.openTab('Takvim');
    await app.press('Düzen uygula');
};

test('pattern editor with a preset', async ({ app, page }) => {
    await openEditor(app, { leaves: [{ id: 'leave', startDate: '2026-10-24', endDate: '2026-10-26' }] });
    await captureScreen(page, 'patterns-editor');

    await app.choose('Üç vardiya');
    await app.choose('12 ay');
    await captureScreen(page, 'patterns-preview', { scrollTo: app.getControl('img', /^21 Ekim/) });
    await captureScreen(page, 'patterns-types', { scrollTo: app.getButton(/^16:00–00:00/) });

    await app.press('Döngünün 1. günü');
    await captureScreen(page, 'patterns-start-day');
    await app.press('Kapat');
    await app.waitForSheetToClose();

    await app.pickDateTime('Bitiş tarihi', '2027-12-31');
    await captureScreen(page, 'patterns-range-error', { scrollTo: app.getButton(/^Bitiş tarihi/) });
});

test('pattern editor with a custom cycle', async ({ app, page }) => {
    const longType = {
        ...seededTypes.onCall,
        id: 'long-type',
        name: 'Çocuk yoğun bakım ve yenidoğan ünitesi sabah vardiyası',
        defaultStart: '07:00',
        defaultEnd: '15:30',
        sortIndex: 10,
    };
    await openEditor(app, { shift_types: [longType] });
    await app.choose('Kendi döngüm');
    await app.press('Uygula');
    await captureScreen(page, 'patterns-custom-empty');

    for (const name of ['Gündüz', 'Gece', longType.name, 'Dinlenme']) {
        await app.press(`Ekle: ${name}`);
    }
    await captureScreen(page, 'patterns-custom', { scrollTo: app.getButton(/^3\. gün/) });

    await app.press(/^2\. gün/);
    await captureScreen(page, 'patterns-custom-day');
});

test('pattern runs', async ({ app, page }) => {
    await openEditor(app, { shift_entries: OWN_ENTRIES });
    await app.choose('6 ay');
    await app.press('Uygula');
    await captureScreen(page, 'patterns-conflict');
    await app.press('Kayıtlarımı koru');
    await captureScreen(page, 'patterns-applied');

    await app.press('Düzen uygula');
    await app.choose('Üç vardiya');
    await app.press('Uygula');
    await app.press('Değiştir');
    await app.press(/^Uygulanan düzenler/);
    await captureScreen(page, 'patterns-runs');

    await app.press(/^12\/24/);
    await captureScreen(page, 'patterns-undo-blocked');
    await app.press('Tamam');
    await app.waitForSheetToClose();
    await app.press(/^Üç vardiya/);
    await captureScreen(page, 'patterns-undo');
});

test('pattern runs of a free user', async ({ app, page }) => {
    await app.open();
    await app.openTab('Takvim');
    await app.press(/^Uygulanan düzenler/);
    await captureScreen(page, 'patterns-runs-empty');
});
