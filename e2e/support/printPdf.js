const POINTS_PER_MILLIMETER = 72 / 25.4;

// Chromium writes its page dictionaries uncompressed, so they can be read from the file as text.
const PAGE_PATTERN = /\/Type \/Page\b/g;
const MEDIA_BOX_PATTERN = /\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/;

const toMillimeters = points => Math.round(Number(points) / POINTS_PER_MILLIMETER);

/**
 * Prints `html` in a new tab of page's context as the phone's converters do: without CSS backgrounds and at the
 * size of the document's @page rule. Returns { pageCount, widthMm, heightMm }; A4 is 210 by 297. With
 * `outputPath`, the PDF is also saved there.
 */
const printPdf = async (page, html, { outputPath } = {}) => {
    const documentPage = await page.context().newPage();
    await documentPage.setContent(html);
    const pdfBytes = await documentPage.pdf({
        path: outputPath,
        preferCSSPageSize: true,
        printBackground: false,
    });
    await documentPage.close();

    const pdfText = pdfBytes.toString('latin1');
    const [, widthPoints, heightPoints] = pdfText.match(MEDIA_BOX_PATTERN);
    return {
        pageCount: pdfText.match(PAGE_PATTERN).length,
        widthMm: toMillimeters(widthPoints),
        heightMm: toMillimeters(heightPoints),
    };
};

module.exports = { printPdf };
