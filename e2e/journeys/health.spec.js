const { pressDays } = require('../support/calendar');
const { expect, test } = require('../support/fixtures');
const { readCopiedText, startJourney } = require('../support/journey');

const PROFILE = { fullName: 'Elif Yılmaz', title: 'Hemşire', institution: 'Ankara Şehir Hastanesi' };

test('an intensive-care nurse works out a month of rotating duties for free', async ({ app }) => {
    await startJourney(app, { profession: 'health', today: '2026-10-01', profile: PROFILE });
    await app.openTab('Takvim');

    await test.step('enters ten 24-hour duties and says that the schedule rotates', async () => {
        await app.press('Hızlı ekle');
        await pressDays(app, 'Ekim', [1, 4, 7, 10, 13, 16, 19, 22, 25, 29]);
        await app.press('Bitti');
        await app.press(/^Yalnızca nöbet veya vardiya/);

        await expect(app.getText('165 saat')).toBeVisible();
        await expect(app.getText('Nöbet · 75 saat')).toBeVisible();
        await expect(app.getText('₺13.352,75')).toBeVisible();
    });

    await test.step('turns on the high-risk unit in the summary', async () => {
        await app.toggleSwitch('Riskli birim');

        await expect(app.getText('₺20.029,13')).toBeVisible();
    });

    await test.step('adds two nights on call', async () => {
        await app.press('Hızlı ekle');
        await app.choose('İcap');
        await pressDays(app, 'Ekim', [8, 20]);
        await app.press('Bitti');

        await expect(app.getText('₺22.030,48')).toBeVisible();
    });

    await test.step('swaps the bayram duty for the eve and copies the petition', async () => {
        await pressDays(app, 'Ekim', [29]);
        await app.press(/^Nöbet 24/);
        await app.press(/^Nöbet değişimi/);
        await app.pickDateTime('Yeni tarih', '2026-10-28');
        await app.typeText('Meslektaşınızın adı soyadı', 'Ayşe Demir');
        await app.press('Taşı ve dilekçeyi aç');
        await app.press('Kopyala');

        await expect.poll(() => readCopiedText(app)).toMatch(/29\.10\.2026.*Ayşe DEMİR.*28\.10\.2026/s);
    });

    await test.step('sees the bayram hours of the new date', async () => {
        await app.press('Geri');

        await expect(app.getText(/^Bayram artırımı · 7\ssaat/)).toBeVisible();
        await expect(app.getText(/^Bayram gecesi artırımı · 12\ssaat/)).toBeVisible();
        await expect(app.getText('₺22.370,55')).toBeVisible();
    });

    await test.step('finds the same amount in the calculator and on Home', async () => {
        await app.press('Hesaplayıcıda aç');
        await expect(app.page.getByTestId('calculator-result')).toContainText('₺22.370,55');

        await app.press('Geri');
        await app.openTab('Ana Sayfa');
        await expect(app.getText('₺22.370,55')).toBeVisible();
    });
});
