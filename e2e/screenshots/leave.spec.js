const shiftTypes = require('../../src/data/shiftTypes.json');
const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

const TODAY = '2027-01-10';
const PROFILE = { profession: 'admin', serviceStartDate: '2019-04-15' };
const LEAVE_TABLES = {
    leaves: [
        { id: 'summer', startDate: '2026-08-03', endDate: '2026-08-07' },
        { id: 'new-year', startDate: '2026-12-30', endDate: '2027-01-04' },
        { id: 'current', startDate: '2027-01-08', endDate: '2027-01-11' },
        { id: 'june', startDate: '2027-06-07', endDate: '2027-06-11' },
    ],
};

const openCalculator = async (app, options) => {
    await app.open({ today: TODAY, settings: PROFILE, ...options });
    await app.press(/^Yıllık izin/);
};

const pickRange = async (app, startDate, endDate) => {
    await app.pickDateTime('İznin ilk günü', startDate);
    await app.pickDateTime('İznin son günü', endDate);
};

test('leave calculator without a Profile', async ({ app, page }) => {
    await openCalculator(app, { settings: { profession: 'teacher' } });
    await captureScreen(page, 'leave-calculator-empty');

    await app.pickDateTime('Göreve başlama tarihi', '2027-06-01');
    await captureScreen(page, 'leave-calculator-error');

    await app.pickDateTime('Göreve başlama tarihi', '2026-09-01');
    await captureScreen(page, 'leave-calculator-first-year');

    await app.choose('Hizmet yılı');
    await app.typeText('Tamamlanan hizmet yılı', '7');
    await app.toggleSwitch('Engellilik durumu');
    await captureScreen(page, 'leave-calculator-years', { scrollTo: app.getText('Engellilik ek izni') });
});

test('leave planner', async ({ app, page }) => {
    await openCalculator(app, { tables: LEAVE_TABLES });
    await captureScreen(page, 'leave-calculator-filled');
    await captureScreen(page, 'leave-planner', { scrollTo: app.getButton('İzin planla') });
    await captureScreen(page, 'leave-list', { scrollTo: app.getButton('2026 izinlerini göster') });

    await app.press('Devredeni düzenle');
    await captureScreen(page, 'leave-carryover');
});

test('leave planner with an exceeded balance', async ({ app, page }) => {
    await openCalculator(app, {
        settings: { ...PROFILE, serviceStartDate: '2017-09-15' },
        tables: { leaves: [{ id: 'june', startDate: '2027-06-01', endDate: '2027-06-25' }] },
    });
    await captureScreen(page, 'leave-planner-exceeded', { scrollTo: app.getText('Bakiye aşıldı') });
});

test('unreadable leaves', async ({ app, page }) => {
    await app.open({ today: TODAY, settings: PROFILE });
    await app.runInPreview(({ restart, services }) =>
        restart(() => services.database.execute('DROP TABLE leave_carryovers')),
    );
    await app.press(/^Yıllık izin/);
    await captureScreen(page, 'leave-planner-error', { scrollTo: app.getButton('Yeniden dene') });
});

test('leave editor', async ({ app, page }) => {
    await openCalculator(app, { tables: LEAVE_TABLES });
    await app.press('İzin planla');
    await captureScreen(page, 'leave-editor-empty');

    await pickRange(app, '2027-06-01', '2027-06-08');
    await captureScreen(page, 'leave-editor-overlap');

    await pickRange(app, '2027-03-01', '2027-03-19');
    await captureScreen(page, 'leave-editor-filled');

    await pickRange(app, '2028-12-01', '2029-02-04');
    await captureScreen(page, 'leave-editor-warnings', { scrollTo: app.getText(/^2029 yılının/) });
});

test('stored leave and shifts in its range', async ({ app, page }) => {
    const shifts = [14, 15, 16, 17, 18].map(day => ({
        id: `shift-${day}`,
        date: `2027-06-${day}`,
        start: '08:00',
        end: '20:00',
        typeId: shiftTypes.dayShift.id,
    }));
    await openCalculator(app, { tables: { ...LEAVE_TABLES, shift_entries: shifts } });
    await app.press(/^7–11 Haz/);
    await captureScreen(page, 'leave-editor-stored');

    await app.pickDateTime('İznin son günü', '2027-06-18');
    await app.press('Kaydet');
    await captureScreen(page, 'leave-editor-shifts');
});
