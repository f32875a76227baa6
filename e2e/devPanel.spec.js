const { expect, test } = require('./support/fixtures');

const getPhone = page => page.frameLocator('#phone');
const getPhoneButton = (page, name) => getPhone(page).getByRole('button', { name }).last();
const pressPanelButton = (page, name) => page.getByRole('button', { name }).click();

const openSettings = page => getPhoneButton(page, 'Ayarlar').click();

const loadTeacher = async page => {
    await pressPanelButton(page, 'Teacher');
    await expect(getPhoneButton(page, 'Ayarlar')).toBeVisible();
};

const buyInMode = async (page, mode) => {
    await openSettings(page);
    await getPhoneButton(page, /^Katsayı Premium/).click();
    await expect(getPhoneButton(page, 'Ücretsiz denemeyi başlat')).toBeEnabled();
    await page.getByLabel('Mode').selectOption(mode);
    await getPhoneButton(page, 'Ücretsiz denemeyi başlat').click();
};

// An emulated colour scheme would override the one that the panel gives the iframe.
test.use({ colorScheme: null });

// Naming the `app` fixture turns on its checks for page errors and outside requests.
test.beforeEach(async ({ app }) => {
    await app.page.setViewportSize({ width: 1100, height: 900 });
    await app.page.goto('/');
    await expect(getPhoneButton(app.page, 'Devam')).toBeVisible();
});

test('keeps the sample data after a reload', async ({ page }) => {
    await loadTeacher(page);

    await page.reload();

    await openSettings(page);
    await expect(getPhoneButton(page, /^Profil/)).toContainText('Mert Aydın');
});

test('sets the date that the app sees', async ({ page }) => {
    await loadTeacher(page);

    await page.getByLabel('Today').fill('2026-11-03');

    await getPhone(page).getByRole('tab', { name: 'Takvim' }).click();
    await expect(getPhoneButton(page, /^3 Kasım.*bugün/)).toBeVisible();
});

test('switches the app to the dark theme', async ({ page }) => {
    await page.getByLabel('Theme').selectOption('dark');

    await expect(getPhone(page).getByRole('heading').first()).toHaveCSS('color', 'rgb(245, 245, 246)');
});

test('returns to a fresh install on reset', async ({ page }) => {
    await loadTeacher(page);

    await pressPanelButton(page, 'Reset everything');

    await expect(getPhoneButton(page, 'Devam')).toBeVisible();
});

test('keeps the purchase and the store mode after a reload', async ({ page }) => {
    await loadTeacher(page);
    await buyInMode(page, 'slow');
    await expect(getPhoneButton(page, /^Katsayı Premium/)).toContainText('Etkin');

    await page.reload();

    await expect(page.getByLabel('Mode')).toHaveValue('slow');
    await openSettings(page);
    await getPhoneButton(page, 'Satın alımları geri yükle').click();
    await expect(getPhone(page).getByText('Premium geri yüklendi')).toBeVisible();
});

test('approves a pending purchase', async ({ page }) => {
    await loadTeacher(page);
    await buyInMode(page, 'pending');
    await expect(getPhone(page).getByText(/^Ödemeniz onay bekliyor\./)).toBeVisible();

    await pressPanelButton(page, 'Approve the pending purchase');

    await expect(getPhoneButton(page, /^Katsayı Premium/)).toContainText('Etkin');
});

test('expires the subscription', async ({ page }) => {
    await page.getByLabel('Load with premium').check();
    await loadTeacher(page);
    await openSettings(page);
    await expect(getPhoneButton(page, /^Katsayı Premium/)).toContainText('Etkin');

    await pressPanelButton(page, 'Expire the subscription');

    await expect(getPhoneButton(page, /^Katsayı Premium/)).toContainText('Ücretsiz sürüm');
});

test('returns to onboarding on a simulated reinstall', async ({ page }) => {
    await loadTeacher(page);

    await pressPanelButton(page, 'Simulate a reinstall');

    await expect(getPhoneButton(page, 'Devam')).toBeVisible();
});
