const { expect, test } = require('./support/fixtures');

const buildSavedRaises = rowCount =>
    Array.from({ length: rowCount }, (_, index) => ({
        id: `saved-${index}`,
        type: 'raise',
        title: `Kayıt ${index + 1}`,
        inputsJson: '{"currentNet":"60.000","raisePercent":"5","inflationPercent":""}',
        resultJson: '{"amountKurus":6300000}',
        createdAt: `2026-10-0${index + 1}T09:00:00.000Z`,
    }));

const openList = async (app, rowCount) => {
    await app.open({ tables: { saved_calculations: buildSavedRaises(rowCount) } });
    await app.press(/Kayıtlı hesaplamalar/);
};

const swipeLeft = async (page, row, distance) => {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    const startX = x + width - 20;
    await page.mouse.move(startX, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(startX - distance, y + height / 2, { steps: 12 });
    await page.mouse.up();
};

test('calculates gross and a lower net for 10 extra lesson hours', async ({ app, page }) => {
    await app.open({ settings: { profession: 'teacher', educationLevel: 'bachelor', taxBracket: 1 } });
    await app.press(/^Ek ders ve DYK/);

    await app.typeText('Ek ders', '10');

    await expect(app.getText('Brüt₺2.205,72')).toBeVisible();
    await expect(page.getByTestId('calculator-result')).toContainText('₺1.858,12');
});

test('keeps the result in view in the space above a keyboard', async ({ app, page }) => {
    await app.open();
    await app.press(/^Nöbet ve icap/);
    await page.setViewportSize({ width: 320, height: 340 });

    await app.typeText('Nöbet', '48');

    await expect(page.getByTestId('calculator-result').getByText('₺7.505,06')).toBeInViewport({ ratio: 1 });
});

test('opens the Paywall for a sixth calculation and saves nothing', async ({ app }) => {
    await app.open({ tables: { saved_calculations: buildSavedRaises(5) } });
    await app.press(/^Nöbet ve icap/);
    await app.typeText('Nöbet', '48');

    await app.press('Kaydet');

    await expect(app.getButton('Satın alımları geri yükle')).toBeVisible();
    expect(await app.readRows('saved_calculations')).toHaveLength(5);
});

test('deletes a saved calculation with a swipe', async ({ app, page }) => {
    await openList(app, 2);

    await swipeLeft(page, app.getButton(/Kayıt 1/), 200);

    await expect(app.getText('1 / 5 ücretsiz kayıt')).toBeVisible();
    expect(await app.readRows('saved_calculations')).toMatchObject([{ title: 'Kayıt 2' }]);
});

test('restores a swiped calculation with Undo, ready to reopen', async ({ app, page }) => {
    await openList(app, 2);
    await swipeLeft(page, app.getButton(/Kayıt 1/), 200);

    await app.press('Geri al');
    await app.press(/Kayıt 1/);

    await expect(app.getField('Şu anki net')).toHaveValue('60.000');
});

test('neither deletes nor opens a calculation after a short swipe', async ({ app, page }) => {
    await openList(app, 2);
    const row = app.getButton(/Kayıt 1/);

    await swipeLeft(page, row, 24);

    await expect(row).toBeEnabled();
    await expect(app.getText('2 / 5 ücretsiz kayıt')).toBeVisible();
});

test('discards an edited overtime entry after a confirmation', async ({ app }) => {
    await app.open({ sample: 'admin' });
    await app.press(/^Fazla mesai/);
    await app.press(/Ay sonu raporları/);
    await app.typeText('Süre', '9');

    await app.press('Kapat');
    await app.press('Kaydetmeden çık');

    await app.waitForSheetToClose();
    await expect(app.getButton(/Ay sonu raporları/)).toContainText('2,5 saat');
});

test('loads the oldest of 100 saved calculations while scrolling', async ({ app, page }) => {
    await app.open({ yearCount: 2, isPremium: true });
    await app.press(/Kayıtlı hesaplamalar/);
    await app.getText('Zam hesabı 1').hover();

    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(app.getText('Zam hesabı 100')).toBeVisible({ timeout: 300 });
    }).toPass();
});
