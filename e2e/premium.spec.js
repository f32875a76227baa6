const { expect, test } = require('./support/fixtures');
const { passOnboarding } = require('./support/onboarding');
const { buyPremium, openPaywallFromSettings, setBillingMode } = require('./support/premium');

const getStatusRow = app => app.getButton(/^Katsayı Premium/);

const expectResultAndLeave = async (app, expectedResult) => {
    await expect(app.page.getByTestId('calculator-result')).toContainText(expectedResult);
    await app.press('Geri');
};

test('runs all six calculators in airplane mode, and only Buy reports the missing connection', async ({
    app,
    context,
}) => {
    await app.open();
    await setBillingMode(app, 'offline');
    await app.page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
    await context.setOffline(true);
    await app.runInPreview(preview => preview.restart());
    await app.press('Tüm araçlar');

    await app.press(/^Ek ders ve DYK/);
    await app.typeText('Ek ders', '10');
    await expectResultAndLeave(app, '₺1.858,12');

    await app.press(/^Nöbet ve icap/);
    await app.typeText('Nöbet', '48');
    await expectResultAndLeave(app, '₺7.505,06');

    await app.press(/^Harcırah/);
    await app.typeText('Tam gün', '3');
    await expectResultAndLeave(app, '₺2.530,65');

    await app.press(/^Zam/);
    await app.typeText('Şu anki net', '60000');
    await app.typeText('Zam oranı', '5');
    await expectResultAndLeave(app, '₺63.000,00');

    await app.press(/^Fazla mesai/);
    await app.typeText('Saat ücreti', '60');
    await app.press(/Mesai ekle/);
    await app.typeText('Süre', '2');
    await app.press('Ekle');
    await expectResultAndLeave(app, '₺120,00');

    await app.press(/^Yıllık izin/);
    await app.choose('Hizmet yılı');
    await app.typeText('Tamamlanan hizmet yılı', '12');
    await expectResultAndLeave(app, '30 gün');

    await app.press('Geri');
    await openPaywallFromSettings(app);
    await app.press('Premium’a geç');
    await expect(app.getText('İnternet bağlantısı yok. Bağlanıp yeniden deneyin.')).toBeVisible();
});

test('activates premium with Restore after a reinstall', async ({ app }) => {
    await app.open();
    await openPaywallFromSettings(app);
    await buyPremium(app);
    await app.runInPreview(preview => preview.restart(preview.clearAppData));
    await passOnboarding(app);
    await openPaywallFromSettings(app);
    await expect(app.getButton('Premium’a geç')).toBeEnabled();

    await app.press('Satın alımları geri yükle');

    await expect(getStatusRow(app)).toContainText('Etkin');
});

test('keeps premium after an offline launch', async ({ app, page }) => {
    await app.open();
    await openPaywallFromSettings(app);
    await buyPremium(app);
    await setBillingMode(app, 'offline');

    await page.reload();

    await app.press('Ayarlar');
    await expect(getStatusRow(app)).toContainText('Etkin');
});
