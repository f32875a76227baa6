const shiftTypes = require('../src/data/shiftTypes.json');
const { expect, test } = require('./support/fixtures');

const TODAY = '2027-01-10';
const FULL_PROFILE = {
    fullName: 'Elif Yılmaz',
    title: 'Hemşire',
    institution: 'Örnek Devlet Hastanesi',
    unit: 'Dahiliye',
    registryNo: '735204',
    address: 'Lale Cad. No: 12/5 Çankaya/Ankara',
    serviceStartDate: '2019-04-15',
};

test('gives 30 days after 12 years of service and an error for a future start', async ({ app, page }) => {
    await app.open({ today: TODAY });
    await app.press(/^Yıllık izin/);
    const result = page.getByTestId('calculator-result');

    await app.pickDateTime('Göreve başlama tarihi', '2015-01-10');
    await expect(result).toContainText('30 gün');

    await app.pickDateTime('Göreve başlama tarihi', '2027-06-01');
    await expect(app.getText('Tarih bugünden ileri olamaz.')).toBeVisible();
    await expect(result).not.toContainText('gün');
});

test('plans a leave over a duty and copies its petition in at most 10 actions', async ({ app }) => {
    const duty = {
        id: 'duty',
        date: '2027-01-27',
        start: '08:00',
        end: '08:00',
        typeId: shiftTypes.duty24.id,
    };
    await app.open({ today: TODAY, settings: FULL_PROFILE, tables: { shift_entries: [duty] } });

    await app.press(/^Yıllık izin/);
    await app.press('İzin planla');
    await app.pickDateTime('İznin ilk günü', '2027-01-25');
    await app.pickDateTime('İznin son günü', '2027-02-05');
    await app.press('Kaydet ve dilekçe hazırla');
    await app.press('Kayıtları sil ve izni kaydet');
    await app.press('Profildeki adresi kullan');
    await app.press('Kopyala');

    const readClipboard = () => app.runInPreview(({ services }) => services.clipboard.copiedTexts.join());
    await expect
        .poll(readClipboard)
        .toMatch(/2027 yılına .*12 gününü 25\.01\.2027 .*08\.02\.2027 .*adres: Lale Cad/s);
    expect(app.actionCount).toBeLessThanOrEqual(10);
});

test('returns from the petition to the planner with the leave listed', async ({ app }) => {
    await app.open({ today: TODAY, settings: FULL_PROFILE });
    await app.press(/^Yıllık izin/);
    await app.press('İzin planla');
    await app.pickDateTime('İznin ilk günü', '2027-01-25');
    await app.pickDateTime('İznin son günü', '2027-02-05');
    await app.press('Kaydet ve dilekçe hazırla');
    await expect(app.getButton('Kopyala')).toBeVisible();

    await app.press('Geri');

    await expect(app.getButton(/^25 Oca – 5 Şub 2027/)).toBeVisible();
});
