const { expect, test } = require('./support/fixtures');
const { passOnboarding, passWelcome } = require('./support/onboarding');

const getToolTiles = page => page.getByTestId('tool-grid').filter({ visible: true }).getByRole('button');

test.beforeEach(({ app }) => app.openFreshInstall());

test('shows duty and on-call first on Home for health staff', async ({ app, page }) => {
    await passOnboarding(app);

    await expect(getToolTiles(page).first()).toContainText('Nöbet ve icap');
});

test('lists all six calculators under All Tools', async ({ app, page }) => {
    await passOnboarding(app);

    await app.press('Tüm araçlar');

    await expect(getToolTiles(page)).toContainText([
        'Ek ders ve DYK',
        'Nöbet ve icap',
        'Harcırah',
        'Zam',
        'Fazla mesai',
        'Yıllık izin',
    ]);
});

test('resumes at the Profile prompt after a reload', async ({ app, page }) => {
    await passWelcome(app);
    await expect(app.getButton('Atla')).toBeVisible();

    await page.reload();

    await expect(app.getButton('Atla')).toBeVisible();
});
