const { expect, test } = require('./support/fixtures');

const MILLISECONDS_PER_HOUR = 60 * 60 * 1000;

const listStartHours = async app => {
    const entries = await app.readRows('shift_entries');
    const startTimes = entries.map(({ date, start }) => Date.parse(`${date}T${start}Z`));
    const firstTime = Math.min(...startTimes);
    return startTimes
        .map(time => (time - firstTime) / MILLISECONDS_PER_HOUR)
        .sort((first, second) => first - second);
};

test('places 12/36 entries every 48 hours for 30 days, and Undo removes them all', async ({ app }) => {
    await app.open({ today: '2026-11-01', isPremium: true });
    await app.openTab('Takvim');
    await app.press('Düzen uygula');
    await app.choose('12/36');
    await app.press('Uygula');

    await expect(app.getText('15 vardiya takvime eklendi')).toBeVisible();
    expect(await listStartHours(app)).toEqual(Array.from({ length: 15 }, (_, index) => index * 48));

    await app.press('Geri al');

    await expect(app.getText('Düzen geri alındı')).toBeVisible();
    expect(await app.readRows('shift_entries')).toEqual([]);
});

test('fills a year over existing entries in at most 6 taps', async ({ app }) => {
    await app.open({ sample: 'health', tables: { leaves: [] }, isPremium: true });

    await app.openTab('Takvim');
    await app.press('Düzen uygula');
    await app.choose('24/48');
    await app.choose('12 ay');
    await app.press('Uygula');
    await app.press('Değiştir');

    await expect(app.getText('122 vardiya takvime eklendi')).toBeVisible();
    expect(app.actionCount).toBeLessThanOrEqual(6);
});

test('applies once on a double click', async ({ app }) => {
    await app.open({ isPremium: true });
    await app.openTab('Takvim');
    await app.press('Düzen uygula');

    await app.getButton('Uygula').dblclick();

    await expect(app.getText('21 vardiya takvime eklendi')).toBeVisible();
    expect(await app.readRows('pattern_runs')).toHaveLength(1);
});
