const { pressDays } = require('../support/calendar');
const { expect, test } = require('../support/fixtures');
const { startJourney } = require('../support/journey');
const { buyPremium } = require('../support/premium');

const ASSIGNMENT_DAYS = [9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22];

test('a police officer plans a 12/24 month with a 14-day assignment', async ({ app }) => {
    await startJourney(app, { profession: 'police', today: '2026-11-01' });

    await test.step('works out the travel allowance of the assignment', async () => {
        await app.press(/^Harcırah/);
        await app.press(/^Derece veya ek gösterge: /);
        await app.choose('Derece 1–4');
        await app.waitForSheetToClose();
        await app.typeText('Tam gün', '14');
        await app.typeText('Yol gideri', '1.800');
        await app.typeText('Gece sayısı', '13');
        await app.typeText('Gecelik ücret', '1.500');
        await app.press('Kaydet');
        await app.getField('Başlık').press('Enter');
        await app.waitForSheetToClose();

        await expect(app.page.getByTestId('calculator-result')).toContainText('₺28.670,72');
    });

    await test.step('enters the first week as a free user', async () => {
        await app.press('Geri');
        await app.press(/^Vardiya/);
        await app.press('Hızlı ekle');
        await pressDays(app, 'Kasım', [1, 4, 7]);
        await app.choose('Gece');
        await pressDays(app, 'Kasım', [2, 5]);
        await app.press('Bitti');

        await expect(app.getText('60 sa')).toBeVisible();
        await expect(app.getText(/^Emniyet personelinin fazla çalışma ücreti sabittir/)).toBeVisible();
    });

    await test.step('buys premium and fills the rest of the month', async () => {
        await app.press('Düzen uygula');
        await buyPremium(app);
        await app.press('Uygula');
        await app.press('Kayıtlarımı koru');

        await expect(app.getText('15 vardiya takvime eklendi')).toBeVisible();
        await expect(app.getText('240 sa')).toBeVisible();
    });

    await test.step('deletes the shifts during the assignment', async () => {
        await app.press('Kayıtları toplu sil');
        await app.pickDateTime('Başlangıç tarihi', '2026-11-09');
        await app.pickDateTime('Bitiş tarihi', '2026-11-22');
        await app.press('9 kaydı sil');
        await app.waitForSheetToClose();

        await expect(app.getText('132 sa')).toBeVisible();
    });

    await test.step('marks the days of the assignment', async () => {
        await app.press('Hızlı ekle');
        await app.choose('Diğer');
        await pressDays(app, 'Kasım', ASSIGNMENT_DAYS);
        await app.press('Bitti');

        await expect(app.getText('Diğer · 14 kayıt')).toBeVisible();
    });

    await test.step('previews the month as a PDF', async () => {
        await app.press('PDF olarak paylaş');
        await app.press('Önizle');

        await expect(app.page.frameLocator('iframe').getByText('244 saat')).toBeVisible();
    });

    await test.step('undoes the pattern and keeps what was entered by hand', async () => {
        await app.press('Geri');
        await app.press(/^Uygulanan düzenler/);
        await app.press(/^12\/24/);
        await app.press('Düzeni geri al');
        await app.waitForSheetToClose();
        await app.press('Geri');

        await expect(app.getText('172 sa')).toBeVisible();
    });
});
