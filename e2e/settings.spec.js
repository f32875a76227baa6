const { expect, test } = require('./support/fixtures');
const { passOnboarding } = require('./support/onboarding');

test('Delete all data returns to onboarding with empty lists, also after a reload', async ({ app, page }) => {
    await app.open({ sample: 'health' });
    await app.openTab('Maaş');
    await app.openTab('Ana Sayfa');
    await app.press('Ayarlar');

    await app.press('Tüm verileri sil');
    await app.press('Kalıcı olarak sil');

    await expect(app.getText('Tüm veriler silindi')).toBeVisible();
    await passOnboarding(app);
    await app.openTab('Maaş');
    await expect(app.getText('İlk ayınızı ekleyin')).toBeVisible();

    await page.reload();
    await app.openTab('Takvim');
    await expect(app.getText(/eklemek için bir güne dokunun/)).toBeVisible();
    await app.openTab('Ana Sayfa');
    await app.press(/^Kayıtlı hesaplamalar/);
    await expect(app.getText('Henüz kayıtlı hesaplama yok')).toBeVisible();
});
