const seededTypes = require('../src/data/shiftTypes.json');
const { expect, test } = require('./support/fixtures');
const { printPdf } = require('./support/printPdf');

const ONE_A4_PAGE = { pageCount: 1, widthMm: 210, heightMm: 297 };
const LONG_TEXT = 'Çocuk Yoğun Bakım ve Yenidoğan Ünitesi '.repeat(5).trim();

// March 2026 spans six weeks and has a bayram with its eve.
const MARCH_DATES = Array.from({ length: 31 }, (_, index) => `2026-03-${String(index + 1).padStart(2, '0')}`);
const LEAVES = [{ id: 'leave', startDate: '2026-03-18', endDate: '2026-03-24' }];

const buildEntry = (date, type) => ({
    id: `${date}-${type.id}`,
    date,
    start: type.defaultStart,
    end: type.defaultEnd,
    typeId: type.id,
});

const createPdfHtml = async (app, seedOptions) => {
    await app.open({ today: '2026-03-10', isPremium: true, ...seedOptions });
    await app.openTab('Takvim');
    await app.press('PDF olarak paylaş');
    await app.toggleSwitch('Tahmini ücreti göster');
    await app.press('Önizle');
    await app.press('Paylaş');
    return app.runInPreview(({ services }) => services.shareService.sharedItems[0].text);
};

/** Returns the class names of the fixed-height blocks whose content is cut off at the bottom. */
const findClippedBlocks = async (page, html) => {
    const documentPage = await page.context().newPage();
    await documentPage.setContent(html);
    return documentPage
        .locator('.day, .holidays, .summary, footer')
        .evaluateAll(blocks =>
            blocks.filter(block => block.scrollHeight > block.clientHeight).map(block => block.className),
        );
};

test('prints a six-week month with two entries a day on one A4 page', async ({ app, page }, testInfo) => {
    const entries = MARCH_DATES.flatMap(date => [
        buildEntry(date, seededTypes.schoolDuty),
        buildEntry(date, date < '2026-03-16' ? seededTypes.duty16 : seededTypes.onCall),
    ]);
    const html = await createPdfHtml(app, {
        settings: { fullName: 'Elif Yılmaz', unit: 'Dahiliye', workSchedule: 'daytime' },
        tables: { shift_entries: entries, leaves: LEAVES },
    });

    expect(await printPdf(page, html, { outputPath: testInfo.outputPath('month.pdf') })).toEqual(ONE_A4_PAGE);
    expect(await findClippedBlocks(page, html)).toEqual([]);
});

test('stays on one page with long names, many types and many entries a day', async ({
    app,
    page,
}, testInfo) => {
    const types = Array.from({ length: 14 }, (_, index) => ({
        ...Object.values(seededTypes)[index % 7],
        id: `type-${index}`,
        name: `${index} ${LONG_TEXT}`,
        sortIndex: 10 + index,
    }));
    const entries = MARCH_DATES.flatMap((date, index) =>
        types.slice(0, 1 + (index % types.length)).map(type => buildEntry(date, type)),
    );
    const html = await createPdfHtml(app, {
        settings: { profession: 'police', fullName: LONG_TEXT, unit: LONG_TEXT },
        tables: { shift_types: types, shift_entries: entries, leaves: LEAVES },
    });

    expect(await printPdf(page, html, { outputPath: testInfo.outputPath('crowded.pdf') })).toEqual(
        ONE_A4_PAGE,
    );
    expect(await findClippedBlocks(page, html)).toEqual([]);
});
