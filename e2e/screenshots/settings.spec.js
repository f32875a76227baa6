const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

const LEGAL_TEXT_TITLES = { disclaimer: 'Yasal uyarı', privacy: 'Gizlilik', terms: 'Kullanım koşulları' };

test('settings', async ({ app, page }) => {
    await app.open();
    await app.press('Ayarlar');
    await captureScreen(page, 'settings-free');

    await app.press(/^Meslek/);
    await captureScreen(page, 'settings-profession');
    await app.press('Kapat');
    await app.waitForSheetToClose();

    await app.press('Tüm verileri sil');
    await captureScreen(page, 'settings-delete-all');
});

test('settings with premium and a long name', async ({ app, page }) => {
    await app.open({
        sample: 'admin',
        isPremium: true,
        settings: { fullName: 'Ayşegül Nur Küçükkaramanoğlu Büyükyıldırım' },
    });
    await app.press('Ayarlar');
    await captureScreen(page, 'settings-premium');
    await captureScreen(page, 'settings-end', { scrollTo: app.getButton('Tüm verileri sil') });
});

test('legal texts', async ({ app, page }) => {
    await app.open();
    await app.press('Ayarlar');
    for (const [textId, title] of Object.entries(LEGAL_TEXT_TITLES)) {
        await app.press(title);
        await captureScreen(page, `legal-${textId}`);
        await app.press('Geri');
    }
});
