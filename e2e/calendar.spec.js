const { pressDays } = require('./support/calendar');
const { expect, test } = require('./support/fixtures');

const getDay = (app, day) => app.getButton(new RegExp(`^${day} Ekim `));

const openCalendar = async (app, options) => {
    await app.open(options);
    await app.openTab('Takvim');
};

const getCenter = async locator => {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};

const dragFromDay = async (app, day, distance) => {
    const { x, y } = await getCenter(getDay(app, day));
    await app.page.mouse.down();
    await app.page.mouse.move(x + distance, y, { steps: 8 });
    await app.page.mouse.up();
};

const TWO_DUTY_AMOUNTS = [
    { profession: 'health', base: '₺7.562,46', net: '₺7.880,31' },
    { profession: 'teacher', base: '₺10.587,44', net: '₺8.918,96' },
    { profession: 'police', base: '₺794,40', net: '₺669,21' },
    { profession: 'admin', base: '₺794,40', net: '₺669,21' },
];

for (const { profession, base, net } of TWO_DUTY_AMOUNTS) {
    test(`shows 48 hours and their pay after two 24-hour duties: ${profession}`, async ({ app }) => {
        await openCalendar(app, { settings: { profession } });

        for (const day of [5, 12]) {
            await pressDays(app, 'Ekim', [day]);
            await app.choose('Nöbet 24');
            await app.press('Kaydet');
        }

        await expect(app.getText('48 saat')).toBeVisible();
        await expect(app.getText(base)).toBeVisible();
        await expect(app.getText(net)).toBeVisible();
    });
}

test('enters ten duties in 12 taps, finishing included', async ({ app }) => {
    await openCalendar(app);
    app.actionCount = 0;

    await app.press('Hızlı ekle');
    await pressDays(app, 'Ekim', [1, 4, 7, 10, 13, 16, 19, 22, 25, 29]);
    await app.press('Bitti');

    await expect(app.getText('240 saat')).toBeVisible();
    expect(app.actionCount).toBe(12);
});

for (const [direction, distance, expectedMonth] of [
    ['left', -140, 'Kasım 2026'],
    ['right', 140, 'Eylül 2026'],
]) {
    test(`shows ${expectedMonth} after a swipe to the ${direction}`, async ({ app }) => {
        await openCalendar(app);

        await dragFromDay(app, 15, distance);

        await expect(app.getButton(expectedMonth)).toBeVisible();
    });
}

test('adds no entry for a swipe during quick add', async ({ app }) => {
    await openCalendar(app);
    await app.press('Hızlı ekle');

    await dragFromDay(app, 15, -140);

    await expect(app.getButton('Kasım 2026')).toBeVisible();
    expect(await app.readRows('shift_entries')).toEqual([]);
});

test('asks before an edited entry is discarded', async ({ app }) => {
    await openCalendar(app);
    await pressDays(app, 'Ekim', [5]);
    await app.typeText('Not', 'Acil servis');

    await app.press('Geri');

    await expect(app.getText('Değişiklikler kaydedilmedi')).toBeVisible();
});

test('returns from the swap petition to the month of the new date', async ({ app }) => {
    await openCalendar(app, { sample: 'health' });
    await pressDays(app, 'Ekim', [17]);
    await app.press(/^Nöbet 24/);
    await app.press(/^Nöbet değişimi/);
    await app.pickDateTime('Yeni tarih', '2026-11-05');
    await app.typeText('Meslektaşınızın adı soyadı', 'Ayşe Demir');
    await app.press('Taşı ve dilekçeyi aç');
    await expect(app.getButton('Kopyala')).toBeVisible();

    await app.press('Geri');

    await expect(app.getButton('5 Kasım Perşembe, Nöbet 24: 24 saat')).toBeVisible();
});
