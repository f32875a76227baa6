const { captureScreen } = require('../support/captureScreen');
const { expect, test } = require('../support/fixtures');
const { buyPremium, openPaywallFromSettings, setBillingMode } = require('../support/premium');

const START_TRIAL = 'Ücretsiz denemeyi başlat';

const openPaywall = async (app, mode = 'ok') => {
    await app.open();
    await setBillingMode(app, mode);
    await openPaywallFromSettings(app);
};

const buyInMode = async (app, mode) => {
    await expect(app.getButton(START_TRIAL)).toBeEnabled();
    await setBillingMode(app, mode);
    await app.press(START_TRIAL);
};

test('paywall plans', async ({ app, page }) => {
    await openPaywall(app);
    await captureScreen(page, 'paywall-trial');

    await app.choose(/^Aylık/);
    await captureScreen(page, 'paywall-monthly', { scrollTo: app.getButton('Gizlilik') });

    await buyPremium(app);
    await app.press(/^Katsayı Premium/);
    await expect(app.getText('Premium etkinleştirildi')).toBeHidden();
    await captureScreen(page, 'paywall-active');

    await app.runInPreview(({ services }) => services.billing.expireSubscription());
    await captureScreen(page, 'paywall-no-trial');
});

test('paywall for an attempted feature', async ({ app, page }) => {
    await app.open({ sample: 'health' });
    await app.openTab('Takvim');
    await app.press(/^Düzen uygula/);
    await captureScreen(page, 'paywall-shift-patterns');

    await app.press('Kapat');
    await app.openTab('Maaş');
    await app.press(/CSV/);
    await captureScreen(page, 'paywall-salary-csv');

    await app.press('Kapat');
    await app.openTab('Ana Sayfa');
    await app.press(/^Kayıtlı hesaplamalar/);
    await app.press('Sınırı kaldır');
    await captureScreen(page, 'paywall-saved-calculations');
});

test('paywall without products', async ({ app, page }) => {
    await openPaywall(app, 'unresponsive');
    await captureScreen(page, 'paywall-loading', {
        scrollTo: app.getText('Fiyatlar yükleniyor'),
        // Reopening restarts the timeout that ends this state.
        prepare: async () => {
            await app.press('Kapat');
            await app.press(/^Katsayı Premium/);
        },
    });

    await setBillingMode(app, 'offline');
    await captureScreen(page, 'paywall-unavailable', { scrollTo: app.getButton('Yeniden dene') });
    await captureScreen(page, 'paywall-offline', { prepare: () => app.press('Premium’a geç') });
});

test('paywall purchase in progress', async ({ app, page }) => {
    await openPaywall(app);
    // The store's sheet stays open, which no timeout ends.
    await app.runInPreview(({ services }) => {
        services.billing.purchase = (_productId, { onStoreSheetOpen }) => new Promise(onStoreSheetOpen);
    });
    await app.press(START_TRIAL);
    await captureScreen(page, 'paywall-purchasing');
});

test('paywall purchase outcomes', async ({ app, page }) => {
    await openPaywall(app);
    await app.press('Satın alımları geri yükle');
    await captureScreen(page, 'paywall-nothing-to-restore');

    await buyInMode(app, 'refused');
    await captureScreen(page, 'paywall-refused');

    await buyInMode(app, 'cancelled');
    await captureScreen(page, 'paywall-cancelled');

    await buyInMode(app, 'unresponsive');
    await expect(app.getText(/^Mağaza yanıt vermedi/)).toBeVisible();
    await captureScreen(page, 'paywall-timeout');

    await setBillingMode(app, 'pending');
    await captureScreen(page, 'paywall-pending');
});
