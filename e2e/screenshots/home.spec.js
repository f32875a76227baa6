const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

for (const profession of ['teacher', 'health', 'police', 'admin']) {
    test(`Home of the profession ${profession}`, async ({ app, page }) => {
        await app.open({ sample: profession });
        await captureScreen(page, `home-${profession}`);
    });
}

test('empty Home with outdated coefficients, and All Tools', async ({ app, page }) => {
    await app.open({ today: '2027-01-10' });
    await captureScreen(page, 'home-empty');
    await app.press('Tüm araçlar');
    await captureScreen(page, 'home-all-tools');
});

test('Home with sections that fail to load', async ({ app, page }) => {
    await app.open();
    await app.runInPreview(({ restart, services }) =>
        restart(() =>
            services.database.executeBatch([
                { sql: 'ALTER TABLE shift_entries RENAME TO unavailable_shifts' },
                { sql: 'ALTER TABLE salary_months RENAME TO unavailable_months' },
            ]),
        ),
    );
    await captureScreen(page, 'home-load-failed');
});

test('Profile', async ({ app, page }) => {
    await app.open({ sample: 'health' });
    await captureScreen(page, 'home-salary', { scrollTo: app.getButton(/Kayıtlı hesaplamalar/) });
    await app.press('Ayarlar');
    await app.press(/Elif Yılmaz/);
    await captureScreen(page, 'profile');
    await app.toggleSwitch('Riskli birim');
    await captureScreen(page, 'profile-pay', { scrollTo: app.getControl('radio', 'Doktora') });
    await app.press(/^Unvan grubu/);
    await captureScreen(page, 'profile-title-group');
    await app.press('Kapat');
    await app.press('Geri');
    await captureScreen(page, 'profile-discard');
});

test('database from a newer version', async ({ app, page }) => {
    await app.open();
    await app.runInPreview(({ restart, services }) =>
        restart(() => services.database.execute('PRAGMA user_version = 99')),
    );
    await captureScreen(page, 'startup-error');
});
