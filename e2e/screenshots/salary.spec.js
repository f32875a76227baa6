const { buildDutyRows, buildSalaryRows } = require('../../__tests__/support/salaryRows');
const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

const CHART_CASES = {
    'one-month': { '2026-09': { net: 61250.4 } },
    equal: {
        '2026-06': { net: 60000 },
        '2026-07': { net: 60000 },
        '2026-08': { net: 60000 },
        '2026-09': { net: 60000 },
    },
    gaps: {
        '2025-10': { net: 88000 },
        '2025-11': { net: 89500 },
        '2026-01': { net: 101000, isRaiseMonth: true },
        '2026-02': { net: 99000 },
        '2026-03': { net: 102400 },
        '2026-05': { net: 100000 },
        '2026-08': { net: 112000 },
        '2026-09': { net: 110500 },
    },
    extremes: { '2026-07': { net: 0 }, '2026-08': { net: 1234.56 }, '2026-09': { net: 99999999.99 } },
};

const DUTY_TABLES = {
    ...buildSalaryRows({
        '2026-10': {
            net: 70000,
            items: [
                ['duty', 6900],
                [
                    'revolvingFund',
                    4200.5,
                    'Ağustos ayından kalan teşvik ek ödemesi ve geçmiş dönem sabit ödeme farkı',
                ],
            ],
        },
    }),
    shift_entries: buildDutyRows(['2026-09-08', '2026-09-15']),
};

const openSalary = async (app, options) => {
    await app.open(options);
    await app.openTab('Maaş');
};

test('salary empty state and first month', async ({ app, page }) => {
    await openSalary(app, {});
    await captureScreen(page, 'salary-empty');

    await app.press('Ay ekle');
    await captureScreen(page, 'salary-editor-empty');

    await app.press('Kalem ekle');
    await captureScreen(page, 'salary-editor-kinds');

    await app.choose('Nöbet');
    await app.waitForSheetToClose();
    await app.typeText('Net maaş', '1,2,3');
    await app.typeText('1. kalemin açıklaması', '11111111110');
    await app.press('Kaydet');
    await captureScreen(page, 'salary-editor-errors', { scrollTo: app.getField('1. kalemin tutarı') });
});

test('salary with premium', async ({ app, page }) => {
    await openSalary(app, { sample: 'teacher', isPremium: true });
    await captureScreen(page, 'salary-premium');

    await page.getByRole('img', { name: /net maaş grafiği/ }).click({ position: { x: 130, y: 60 } });
    await captureScreen(page, 'salary-chart-touched');

    await app.press(/^Eylül/);
    await captureScreen(page, 'salary-detail');
    await captureScreen(page, 'salary-detail-changes', { scrollTo: app.getText('Maaşın geri kalanı') });

    await app.press('Ayı sil');
    await captureScreen(page, 'salary-delete');
});

test('salary within the free limit', async ({ app, page }) => {
    await openSalary(app, { sample: 'health' });
    await captureScreen(page, 'salary-free');
    await captureScreen(page, 'salary-free-locked-rows', { scrollTo: app.getButton(/^Mart/) });

    await app.press(/^Mart/);
    await captureScreen(page, 'salary-locked-month');

    await app.press('Geri');
    await app.press(/^Nisan/);
    await captureScreen(page, 'salary-locked-comparison', { scrollTo: app.getButton('Ayı sil') });
});

test('salary editor notices', async ({ app, page }) => {
    await openSalary(app, { sample: 'health' });
    await app.press('Ay ekle');
    await app.typeText('Net maaş', '82.150,40');
    await captureScreen(page, 'salary-editor');

    await app.press('Kaydet');
    await captureScreen(page, 'salary-lock-notice');

    await app.press('Vazgeç');
    await app.waitForSheetToClose();
    await app.press(/^Ay: /);
    await app.choose('Ağustos 2026');
    await captureScreen(page, 'salary-existing-month');
});

test('salary payslip check', async ({ app, page }) => {
    await openSalary(app, { tables: DUTY_TABLES });
    await app.press(/^Ekim/);
    await captureScreen(page, 'salary-payslip-check', { scrollTo: app.getText('Ödenen') });

    await app.press('Düzenle');
    await app.typeText('1. kalemin tutarı', '');
    await captureScreen(page, 'salary-editor-items', { scrollTo: app.getButton('Tutara yaz') });

    await app.press(/^Ay: /);
    await app.choose('Kasım 2026');
    await captureScreen(page, 'salary-editor-move', { scrollTo: app.getButton(/^Ay: /) });
});

test('salary payslip check for police', async ({ app, page }) => {
    await openSalary(app, { settings: { profession: 'police' }, tables: DUTY_TABLES });
    await app.press(/^Ekim/);
    await captureScreen(page, 'salary-payslip-police');
});

test('salary load failure', async ({ app, page }) => {
    await app.open();
    await app.runInPreview(({ services }) => services.database.execute('DROP TABLE salary_items'));
    await app.openTab('Maaş');
    await captureScreen(page, 'salary-error');
});

for (const [name, records] of Object.entries(CHART_CASES)) {
    test(`salary chart: ${name}`, async ({ app, page }) => {
        await openSalary(app, { tables: buildSalaryRows(records), isPremium: true });
        await captureScreen(page, `salary-chart-${name}`);
    });
}

test('salary estimate with outdated coefficients', async ({ app, page }) => {
    await app.open({ today: '2027-02-15', tables: { shift_entries: buildDutyRows(['2027-01-12']) } });
    await app.openTab('Maaş');
    await app.press('Ay ekle');
    await app.press('Kalem ekle');
    await app.choose('Nöbet');
    await captureScreen(page, 'salary-editor-outdated', { scrollTo: app.getButton('Tutara yaz') });
});
