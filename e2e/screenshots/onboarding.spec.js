const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

test('onboarding', async ({ app, page }) => {
    await app.openFreshInstall();
    await app.press('Devam');
    await captureScreen(page, 'onboarding-errors');

    await app.choose(/Sağlık personeli/);
    await app.press(/Katsayı bağımsızdır/, 'checkbox');
    await captureScreen(page, 'onboarding-welcome');

    await app.press('Devam');
    await app.typeText('Adı Soyadı', 'Elif Yılmaz');
    await app.typeText('Unvanı', '11111111110');
    await app.pickDateTime('Göreve başlama tarihi', '2019-04-15');
    await captureScreen(page, 'onboarding-profile-prompt');

    await app.press(/^Göreve başlama tarihi: /);
    await captureScreen(page, 'onboarding-picker');
});
