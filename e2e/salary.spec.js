const { buildConsecutiveRecords, buildSalaryRows } = require('../__tests__/support/salaryRows');
const { test, expect } = require('./support/fixtures');

const addMonth = async (app, net) => {
    await app.press('Ay ekle');
    await app.typeText('Net maaş', net);
    await app.press('Kaydet');
};

test('shows the change from the first month to the next', async ({ app }) => {
    await app.open();
    await app.openTab('Maaş');

    await addMonth(app, '40.000');
    await addMonth(app, '44.000');

    await expect(app.getButton(/^Kasım/)).toContainText('+₺4.000 (+%10)');
});

test('shows the net of the nearest recorded month when the chart is touched', async ({ app, page }) => {
    const tables = buildSalaryRows({ '2026-01': { net: 41000 }, '2026-09': { net: 50000 } });
    await app.open({ tables, isPremium: true });
    await app.openTab('Maaş');
    const chart = page.getByRole('img', { name: /net maaş grafiği/ });
    await expect(chart).toContainText('Eyl');

    await chart.click({ position: { x: 70, y: 60 } });

    await expect(app.getText('Ocak 2026 net')).toBeVisible();
});

test('renders only the months near the screen out of ten years', async ({ app, page }) => {
    await app.open({ tables: buildSalaryRows(buildConsecutiveRecords(120)) });

    await app.openTab('Maaş');

    await expect(app.getButton(/^Ocak/)).toBeAttached();
    expect(await page.getByText('Premium ile açılır').count()).toBeLessThan(30);
});
