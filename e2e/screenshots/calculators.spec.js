const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

const openTool = async (app, name, options) => {
    await app.open(options);
    await app.press('Tüm araçlar');
    await app.press(new RegExp(`^${name}`));
};

test('extra lesson calculator', async ({ app, page }) => {
    await openTool(app, 'Ek ders ve DYK', { settings: { profession: 'teacher' } });
    await captureScreen(page, 'extra-lesson-empty');

    await app.typeText('Ek ders', '60');
    await app.typeText('DYK', '16');
    await captureScreen(page, 'extra-lesson-filled');

    await app.press('Kaydet');
    await captureScreen(page, 'extra-lesson-save');
    await app.press('Kapat');
    await app.waitForSheetToClose();

    await app.press('Hafta sonu, nöbet ve diğerleri');
    await app.typeText('Akşam, hafta sonu DYK', '8');
    await app.typeText('Okul nöbeti', '20');
    await app.toggleSwitch('Sözleşmeli personel (4/B)');
    await captureScreen(page, 'extra-lesson-expanded', { scrollTo: app.getField('Okul nöbeti') });
    await captureScreen(page, 'extra-lesson-breakdown', { scrollTo: app.getText('Brüt') });

    await app.typeText('Ek ders', '201');
    await captureScreen(page, 'extra-lesson-invalid', { scrollTo: app.getField('Ek ders') });
});

test('duty calculator', async ({ app, page }) => {
    await openTool(app, 'Nöbet ve icap', { today: '2027-01-10' });
    await app.typeText('Nöbet', '48');
    await app.typeText('İcap', '32');
    await captureScreen(page, 'duty-outdated');

    await app.press('Gece, bayram ve diğerleri');
    await app.typeText('Gece', '12');
    await app.typeText('Bayram gecesi', '12');
    await app.toggleSwitch('Riskli birim');
    await captureScreen(page, 'duty-increases', { scrollTo: app.getText('Döküm') });

    await app.press(/^Unvan grubu: /);
    await captureScreen(page, 'duty-title-groups');
    await app.choose('Emniyet personeli');
    await app.waitForSheetToClose();
    await captureScreen(page, 'duty-police', { scrollTo: app.getText('Döküm') });

    await app.press(/^Hesaplanan ay: /);
    await app.press('Önceki yıl');
    await app.press('Önceki yıl');
    await app.choose('Aralık 2025');
    await app.waitForSheetToClose();
    await captureScreen(page, 'duty-before-2026', { scrollTo: app.getText('Toplam 80 saat') });
});

test('duty calculator for a teacher', async ({ app, page }) => {
    await openTool(app, 'Nöbet ve icap', { settings: { profession: 'teacher' } });
    await app.typeText('Nöbet', '12');
    await captureScreen(page, 'duty-teacher');

    await app.choose('%20');
    await captureScreen(page, 'duty-profile-offer', { scrollTo: app.getButton(/^Seçimlerimi/) });
});

test('travel calculator', async ({ app, page }) => {
    await openTool(app, 'Harcırah', { today: '2027-01-10' });
    await app.typeText('Tam gün', '14');
    await app.typeText('Yol gideri', '1.800');
    await app.typeText('Gece sayısı', '13');
    await app.typeText('Gecelik ücret', '1.500');
    await captureScreen(page, 'travel-filled');

    await app.press('Kısmi gün ekle');
    await app.choose('1/3');
    await captureScreen(page, 'travel-part-day', { scrollTo: app.getControl('radio', '1/3') });
    await captureScreen(page, 'travel-breakdown', { scrollTo: app.getText('Brüt') });
});

test('raise calculator', async ({ app, page }) => {
    await openTool(app, 'Zam', { sample: 'admin', today: '2027-01-10' });
    await captureScreen(page, 'raise-empty');

    await app.choose('Temmuz 2026 · %7');
    await app.press('Farkı 6 aylık enflasyondan hesapla');
    await app.typeText('6 aylık enflasyon', '17,76');
    await captureScreen(page, 'raise-inflation');

    await app.press('Farkı kullan');
    await app.waitForSheetToClose();
    await app.typeText('Şu anki net', '60.000');
    await captureScreen(page, 'raise-filled');

    await app.typeText('Şu anki net', '100.000.000');
    await captureScreen(page, 'raise-largest', { scrollTo: app.getText('Toplam artış') });
});

test('overtime', async ({ app, page }) => {
    await openTool(app, 'Fazla mesai');
    await captureScreen(page, 'overtime-empty');

    await openTool(app, 'Fazla mesai', { sample: 'admin' });
    await captureScreen(page, 'overtime-filled');

    await app.press(/Ay sonu raporları/);
    await captureScreen(page, 'overtime-entry');

    await app.typeText('Süre', '25');
    await captureScreen(page, 'overtime-entry-invalid');
    await app.press('Kapat');
    await app.press('Kaydetmeden çık');
    await app.waitForSheetToClose();

    await app.press('Kaydet');
    await app.getField('Başlık').press('Enter');
    await app.waitForSheetToClose();
    await app.press('Geri');
    await app.press('Geri');
    await app.press(/Kayıtlı hesaplamalar/);
    await app.press(/Fazla mesai, Ekim 2026/);
    await captureScreen(page, 'overtime-snapshot');
});

test('overtime at its limits', async ({ app, page }) => {
    const entry = {
        id: 'entry',
        date: '2026-10-05',
        durationMinutes: 1439,
        note: 'Yıl sonu sayımı ve denetim hazırlığı. '.repeat(50),
        hourlyRateKurus: 100_000_000_00,
    };
    await openTool(app, 'Fazla mesai', { tables: { overtime_entries: [entry] } });
    await captureScreen(page, 'overtime-largest', { scrollTo: app.getButton(/^5 Ekim/) });

    await app.runInPreview(({ services }) => services.database.execute('DROP TABLE overtime_entries'));
    await app.press('Sonraki ay');
    await captureScreen(page, 'overtime-error');
});

test('unreadable saved calculations', async ({ app, page }) => {
    await app.open();
    await app.runInPreview(({ services }) => services.database.execute('DROP TABLE saved_calculations'));
    await app.press(/Kayıtlı hesaplamalar/);
    await captureScreen(page, 'saved-error');
});

test('saved calculations', async ({ app, page }) => {
    await app.open();
    await app.press(/Kayıtlı hesaplamalar/);
    await captureScreen(page, 'saved-empty');

    await app.open({ sample: 'teacher' });
    await app.press(/Kayıtlı hesaplamalar/);
    await app.press(/Ocak zammı/);
    await app.press('Kaydet');
    await app.typeText(
        'Başlık',
        'Ocak zammı ve enflasyon farkı açıklandıktan sonra ek ders hariç beklediğim maaş',
    );
    await captureScreen(page, 'saved-update');

    await app.press('Güncelle');
    await app.waitForSheetToClose();
    await app.press('Geri');
    await captureScreen(page, 'saved-list');

    const { x, y, width } = await app.getButton(/Hafta sonu kurslu ay/).boundingBox();
    await page.mouse.move(x + width - 10, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width - 130, y + 20, { steps: 8 });
    await page.screenshot({ path: 'screenshots/saved-swiping.390.png' });
    await page.mouse.up();

    await app.press('Düzenle');
    await app.press(/^Sil: Antalya/);
    await captureScreen(page, 'saved-editing');
});

test('coefficients and sources', async ({ app, page }) => {
    await openTool(app, 'Ek ders ve DYK', { today: '2027-01-10' });
    await app.press(/Kaynaklar$/);
    await captureScreen(page, 'sources-coefficients');
    await captureScreen(page, 'sources-raises', { scrollTo: app.getText('%6,09') });

    for (const [topic, name] of [
        ['Ücret', 'hourly-pay'],
        ['Bütçe', 'budget'],
        ['Vergi', 'tax'],
        ['İzin, tatil', 'leave'],
    ]) {
        await app.choose(topic);
        await captureScreen(page, `sources-${name}`);
    }
    await captureScreen(page, 'sources-holidays', { scrollTo: app.getText('Dinî bayramlar') });
});
