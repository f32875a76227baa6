const shiftTypes = require('../../src/data/shiftTypes.json');
const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

const buildEntry = (typeKey, date, changes) => {
    const { id, defaultStart, defaultEnd } = shiftTypes[typeKey];
    return { id: `${typeKey}-${date}`, typeId: id, date, start: defaultStart, end: defaultEnd, ...changes };
};

const BUSY_MONTH = {
    shift_entries: [
        buildEntry('duty24', '2026-10-01'),
        buildEntry('dayShift', '2026-10-05'),
        buildEntry('nightShift', '2026-10-06'),
        buildEntry('dayShift', '2026-10-08', { end: '16:00' }),
        buildEntry('onCall', '2026-10-08'),
        buildEntry('onCall', '2026-10-10', { end: '23:10' }),
        buildEntry('other', '2026-10-14', {
            note: 'Hizmet içi eğitim: temel yaşam desteği, konferans salonu. '.repeat(30),
        }),
        buildEntry('onCall', '2026-10-14'),
        buildEntry('duty16', '2026-10-14', { start: '22:00', end: '02:00' }),
        buildEntry('duty24', '2026-10-20'),
        buildEntry('duty24', '2026-10-29'),
    ],
    leaves: [{ id: 'leave', startDate: '2026-10-16', endDate: '2026-10-23' }],
};

const openCalendar = async (app, options) => {
    await app.open(options);
    await app.openTab('Takvim');
};

test('empty month and quick add', async ({ app, page }) => {
    await openCalendar(app);
    await captureScreen(page, 'calendar-empty');

    await app.press('Hızlı ekle');
    for (const dayLabel of [/^3 Ekim/, /^6 Ekim/, /^9 Ekim/]) {
        await app.press(dayLabel);
    }
    await captureScreen(page, 'calendar-quick-add');
});

test('health month', async ({ app, page }) => {
    await openCalendar(app, { sample: 'health' });
    await captureScreen(page, 'calendar-health');
    await captureScreen(page, 'calendar-health-pay', { scrollTo: app.getText('Brüt') });
});

test('pay profile', async ({ app, page }) => {
    await openCalendar(app, { sample: 'health' });
    await captureScreen(page, 'calendar-pay-profile', { scrollTo: app.getText('Riskli birim') });

    await app.press(/^Gündüz mesaisi ve nöbet/);
    await captureScreen(page, 'calendar-pay-profile-sheet');
});

test('deleting a range', async ({ app, page }) => {
    await openCalendar(app, { sample: 'police' });
    await app.press('Kayıtları toplu sil');
    await captureScreen(page, 'calendar-delete-range');

    await app.pickDateTime('Bitiş tarihi', '2026-09-01');
    await captureScreen(page, 'calendar-delete-range-error');
});

test('police and teacher months', async ({ app, page }) => {
    await openCalendar(app, { sample: 'police' });
    await captureScreen(page, 'calendar-police');
    await captureScreen(page, 'calendar-police-summary', { scrollTo: app.getText(/^Emniyet personelinin/) });

    await openCalendar(app, { sample: 'teacher', today: '2027-01-10' });
    await captureScreen(page, 'calendar-teacher-outdated', { scrollTo: app.getText('Ücret dökümü') });
});

test('busy month', async ({ app, page }) => {
    await openCalendar(app, { tables: BUSY_MONTH });
    await captureScreen(page, 'calendar-busy');
    await captureScreen(page, 'calendar-question', { scrollTo: app.getButton(/^Yalnızca nöbet/) });

    await app.press(/^Yalnızca nöbet/);
    await captureScreen(page, 'calendar-rotating', { scrollTo: app.getText('Ödenecek nöbet') });
});

test('day list', async ({ app, page }) => {
    await openCalendar(app, { tables: BUSY_MONTH });
    await app.press(/^14 Ekim/);
    await captureScreen(page, 'calendar-day');

    await app.press('Kapat');
    await app.waitForSheetToClose();
    await app.press(/^20 Ekim/);
    await captureScreen(page, 'calendar-day-leave');
});

test('month without coefficients', async ({ app, page }) => {
    await openCalendar(app, {
        today: '2026-01-05',
        tables: { shift_entries: [buildEntry('duty24', '2025-12-12')] },
    });
    await app.press('Önceki ay');
    await captureScreen(page, 'calendar-before-2026');
    await captureScreen(page, 'calendar-before-2026-summary', { scrollTo: app.getText(/^2026 öncesinin/) });
});

test('editor', async ({ app, page }) => {
    await openCalendar(app, { tables: BUSY_MONTH });
    await app.press(/^28 Ekim/);
    await captureScreen(page, 'calendar-editor-new');

    await app.pickDateTime('Tarih', '2026-10-20');
    await app.typeText('Not', '12345678901');
    await captureScreen(page, 'calendar-editor-warnings');
});

test('duty swap', async ({ app, page }) => {
    await openCalendar(app, { sample: 'health' });
    await app.press(/^17 Ekim/);
    await app.press(/^Nöbet 24/);
    await captureScreen(page, 'calendar-editor-stored');

    await app.press(/^Nöbet değişimi/);
    await app.press('Taşı ve dilekçeyi aç');
    await captureScreen(page, 'calendar-swap-errors');

    await app.pickDateTime('Yeni tarih', '2026-10-21');
    await app.typeText('Meslektaşınızın adı soyadı', 'Ayşe Demir');
    await captureScreen(page, 'calendar-swap');
});

test('shift types', async ({ app, page }) => {
    await openCalendar(app);
    await app.press('Nöbet ve vardiya türleri');
    await app.press(/^Okul nöbeti/);
    await captureScreen(page, 'calendar-type-editor');

    await app.press('Arşivle');
    await app.press('Tür ekle');
    await app.typeText('Türün adı', 'Yenidoğan yoğun bakım ünitesi hafta sonu destek nöbeti');
    await app.press(/^Ücret hesabında: /);
    await captureScreen(page, 'calendar-type-categories');

    await app.choose(/^Nöbet sayılır/);
    await app.waitForSheetToClose();
    await app.press('Kaydet');
    await captureScreen(page, 'calendar-types', { scrollTo: app.getText('Arşiv') });
});

test('unreadable month', async ({ app, page }) => {
    await openCalendar(app);
    await app.runInPreview(({ services }) => services.database.execute('DROP TABLE leaves'));
    await app.press('Sonraki ay');
    await captureScreen(page, 'calendar-error');
});
