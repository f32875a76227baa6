const { expect, test } = require('../support/fixtures');
const { readCopiedText, startJourney } = require('../support/journey');

const PROFILE = { fullName: 'Zeynep Arslan', title: 'Öğretmen', institution: 'Örnek Anadolu Lisesi' };

test('a teacher works out a month of lessons, weekend DYK and school duty', async ({ app, page }) => {
    const result = page.getByTestId('calculator-result');

    await test.step('starts from a fresh install', async () => {
        await startJourney(app, { profession: 'teacher', today: '2026-10-14', profile: PROFILE });
    });

    await test.step('calculates the month for a master’s degree in the 20% bracket', async () => {
        await app.press(/^Ek ders ve DYK/);
        await app.typeText('Ek ders', '60');
        await app.press('Hafta sonu, nöbet ve diğerleri');
        await app.typeText('Akşam, hafta sonu DYK', '16');
        await app.typeText('Okul nöbeti', '12');
        await app.choose('Y. lisans');
        await app.choose('%20');

        await expect(app.getText('Brüt₺24.899,39')).toBeVisible();
        await expect(result).toContainText('₺19.730,52');
    });

    await test.step('keeps the degree and the bracket in the Profile, and saves the result', async () => {
        await app.press(/^Seçimlerimi profilime kaydet/);
        await expect(app.getText('Profil kaydedildi')).toBeVisible();
        await app.press('Kaydet');
        await app.getField('Başlık').press('Enter');
        await app.waitForSheetToClose();
        await app.press('Geri');

        await expect(app.getButton(/^Ek ders ve DYK/)).toContainText('Saati ₺236,01');
    });

    await test.step('logs four school duties, which pay three hours a week', async () => {
        await app.openTab('Takvim');
        await app.press('Hızlı ekle');
        await app.choose('Okul nöbeti');
        for (const day of [5, 12, 19, 26]) {
            await app.press(new RegExp(`^${day} Ekim `));
        }
        await app.press('Bitti');

        await expect(app.getText('Okul nöbeti · 12 saat₺2.646,86')).toBeVisible();
        await expect(app.getText('Tahmini net₺2.097,40')).toBeVisible();
    });

    await test.step('reopens the saved month with its hours', async () => {
        await app.openTab('Ana Sayfa');
        await app.press(/^Kayıtlı hesaplamalar/);
        await app.press(/^Ek ders ve DYK, Ekim 2026/);

        await expect(app.getField('Akşam, hafta sonu DYK')).toHaveValue('16');
        await expect(result).toContainText('₺19.730,52');
        await app.press('Geri');
        await app.press('Geri');
    });

    await test.step('goes from the leave calculator to an excuse leave petition', async () => {
        await app.press(/^Yıllık izin/);
        await app.press(/^Öğretmenler okul tatillerinde/);
        await app.press('Kopyala');

        await expect.poll(() => readCopiedText(app)).toMatch(/mazeret izni.*Zeynep Arslan/is);
    });
});
