const { expect, test } = require('./support/fixtures');

const passWelcome = async app => {
    await app.openFreshInstall();
    await app.choose(/Sağlık personeli/);
    await app.press(/Katsayı bağımsızdır/, 'checkbox');
    await app.press('Devam');
    await expect(app.getButton('Atla')).toBeVisible();
};

const getToolTiles = page => page.getByTestId('tool-grid').filter({ visible: true }).getByRole('button');

test('shows duty and on-call first on Home for health staff', async ({ app, page }) => {
    await passWelcome(app);

    await app.press('Atla');

    await expect(getToolTiles(page).first()).toContainText('Nöbet ve icap');
});

test('lists all six calculators under All Tools', async ({ app, page }) => {
    await passWelcome(app);
    await app.press('Atla');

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

    await page.reload();

    await expect(app.getButton('Atla')).toBeVisible();
});
