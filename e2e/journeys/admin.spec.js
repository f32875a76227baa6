const { expect, test } = require('../support/fixtures');
const { readCopiedText, startJourney } = require('../support/journey');

const PROFILE = {
    fullName: 'Murat Demir',
    title: 'Şef',
    institution: 'Örnek İl Müdürlüğü',
    serviceStartDate: '2015-03-02',
};

test('an administrative officer checks the January raise and plans a leave', async ({ app, page }) => {
    const result = page.getByTestId('calculator-result');

    await test.step('records the December salary on a fresh install', async () => {
        await startJourney(app, { profession: 'admin', today: '2026-12-28', profile: PROFILE });
        await app.openTab('Maaş');
        await app.press('Ay ekle');
        await app.typeText('Net maaş', '60.000');
        await app.press('Kaydet');

        await expect(app.getButton(/^Aralık/)).toContainText('₺60.000,00');
    });

    await test.step('estimates the raise in January from that salary and six-month inflation', async () => {
        await app.runInPreview(preview => preview.restart(() => preview.setNow('2027-01-10T09:00')));
        await app.press(/^Zam/);
        await app.choose('Ocak 2027 · %5');
        await app.press('Farkı 6 aylık enflasyondan hesapla');
        await app.typeText('6 aylık enflasyon', '12,5');
        await app.press('Farkı kullan');
        await app.waitForSheetToClose();

        await expect(app.getField('Enflasyon farkı')).toHaveValue('5,14');
        await expect(result).toContainText('₺66.238,20');
        await app.press('Geri');
    });

    await test.step('logs overtime at the 2027 rate', async () => {
        await app.press(/^Fazla mesai/);
        await app.press('2027 genel ücretini kullan: ₺19,85');
        await app.press('Mesai ekle');
        await app.typeText('Süre', '2:30');
        await app.press('Ekle');
        await app.waitForSheetToClose();

        await expect(result).toContainText('₺49,63');
        await app.press('Geri');
    });

    await test.step('enters the days left from last year', async () => {
        await app.press(/^Yıllık izin/);
        await app.press('Devreden izni gir');
        await app.typeText('1 Ocak 2027 tarihinde kalan gün', '5');
        await app.press('Kaydet');
        await app.waitForSheetToClose();

        await expect(app.getText('Kalan izin35 gün')).toBeVisible();
    });

    await test.step('plans a leave over Ramazan Bayramı, charged to the older balance first', async () => {
        await app.press('İzin planla');
        await app.pickDateTime('İznin ilk günü', '2027-03-01');
        await app.pickDateTime('İznin son günü', '2027-03-12');

        await expect(app.getText('2026 hakkından5 gün')).toBeVisible();
        await expect(app.getText('2027 hakkından4 gün')).toBeVisible();
    });

    await test.step('copies its petition without entering a date again', async () => {
        await app.press('Kaydet ve dilekçe hazırla');
        await app.press('Kopyala');

        await expect
            .poll(() => readCopiedText(app))
            .toMatch(/2026 ve 2027 .*9 gün.* 01\.03\.2027 .*15\.03\.2027/s);
    });

    await test.step('sees the days left and the overtime on Home', async () => {
        await app.press('Geri');
        await app.press('Geri');

        await expect(app.getButton(/^Yıllık izin/)).toContainText('26 gün kaldı');
        await expect(app.getButton(/^Fazla mesai/)).toContainText('Bu ay 2,5 saat');
    });
});
