// Prints each petition with Chromium. The PDFs stay in the test's output directory for proofreading.
const { buildSampleInputs } = require('../dev/sampleData/petitionInputs');
const { buildPetitionHtml } = require('../src/documents/petitionPdf');
const { composePetition } = require('../src/domain/petitions/composePetition');
const { readInputs } = require('../src/domain/petitions/inputs');
const { TEMPLATES, getTemplate } = require('../src/domain/petitions/templates');
const { test, expect } = require('./support/fixtures');
const { printPdf } = require('./support/printPdf');

const ONE_A4_PAGE = { pageCount: 1, widthMm: 210, heightMm: 297 };
const LONGEST_REASON = 'Çocuğumun okul saatleri nöbetimle çakışmaktadır. '.repeat(41).slice(0, 2000);

const buildHtml = (template, inputs) =>
    buildPetitionHtml(composePetition(template, readInputs(template, inputs, '2026-10-14')));

const buildDutySwapHtml = changes => {
    const template = getTemplate('dutySwap');
    return buildHtml(template, { ...buildSampleInputs(template), ...changes });
};

const printToOutput = (page, html, fileName) =>
    printPdf(page, html, { outputPath: test.info().outputPath(`${fileName}.pdf`) });

for (const template of TEMPLATES) {
    test(`prints ${template.id} on one A4 page with the user's text intact`, async ({ page }) => {
        const html = buildHtml(template, buildSampleInputs(template));

        await page.setContent(html);

        await expect(page.locator('body')).toContainText('Şükrü İĞDELİ');
        await expect(page.locator('body')).toContainText('Ar-Ge <B> & Destek');
        expect(await printToOutput(page, html, template.id)).toEqual(ONE_A4_PAGE);
    });
}

test('fits the longest reason on one page', async ({ page }) => {
    const html = buildDutySwapHtml({
        reason: LONGEST_REASON,
        attachments: 'Sınav giriş belgesi\nÖğrenci belgesi',
    });

    expect(await printToOutput(page, html, 'longReason')).toEqual(ONE_A4_PAGE);
});

test('continues on a second page when the smallest font does not fit', async ({ page }) => {
    const attachments = Array.from({ length: 40 }, (_, index) => `Belge ${index + 1}`).join('\n');
    const html = buildDutySwapHtml({ reason: LONGEST_REASON, attachments });

    expect(await printToOutput(page, html, 'twoPages')).toEqual({ ...ONE_A4_PAGE, pageCount: 2 });
});

test('wraps a word that is wider than the page', async ({ page }) => {
    await page.setContent(buildDutySwapHtml({ reason: 'W'.repeat(2000), colleagueTitle: 'W'.repeat(200) }));

    const overflowingLineCount = await page
        .locator('p')
        .evaluateAll(lines => lines.filter(line => line.scrollWidth > line.clientWidth).length);

    expect(overflowingLineCount).toBe(0);
});
