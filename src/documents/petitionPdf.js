import { joinSegments } from '../domain/petitions/placeholders';
import { sumBy } from '../utils/collections';
import { escapeHtml } from '../utils/html';
import { foldTurkishText } from '../utils/turkishText';

const FONT_SIZES_PT = [12, 11, 10, 9];
const LINE_HEIGHT = 1.3;
// An A4 page inside margins of 25 mm.
const TEXT_WIDTH_PT = 453;
const TEXT_HEIGHT_PT = 700;
// Upper estimates for Times and for Android's wider serif font, including the space lost at line ends.
const CHARACTER_WIDTH_EM = 0.55;
const CAPITAL_WIDTH_EM = 0.8;
// The sum of the vertical gaps in the style sheet below, and the gap after each paragraph.
const FIXED_GAPS_EM = 15.5;
const PARAGRAPH_GAP_EM = 0.6;

const countPrintedLines = (segments, widthEm) =>
    sumBy(joinSegments(segments).split('\n'), line => {
        const capitalCount = line.match(/[A-ZÇĞİÖŞÜ]/g)?.length ?? 0;
        const lineWidthEm =
            capitalCount * CAPITAL_WIDTH_EM + (line.length - capitalCount) * CHARACTER_WIDTH_EM;
        return Math.ceil(lineWidthEm / widthEm);
    });

const estimateHeightPt = (petition, fontSizePt) => {
    const widthEm = TEXT_WIDTH_PT / fontSizePt;
    const { date, addressee, subject, paragraphs, signatures, contactLines, attachmentLines } = petition;
    const fullWidthLines = [date, addressee, subject, ...paragraphs, ...contactLines, ...attachmentLines];
    const signatureLineCounts = signatures.map(({ name, title }) =>
        sumBy([name, title], segments => countPrintedLines(segments, widthEm / 2)),
    );
    const lineCount =
        sumBy(fullWidthLines, segments => countPrintedLines(segments, widthEm)) +
        Math.max(...signatureLineCounts);
    return (lineCount * LINE_HEIGHT + paragraphs.length * PARAGRAPH_GAP_EM + FIXED_GAPS_EM) * fontSizePt;
};

/** Returns the largest size that keeps the petition on one page, or the smallest if it needs more pages. */
const selectFontSizePt = petition =>
    FONT_SIZES_PT.find(fontSizePt => estimateHeightPt(petition, fontSizePt) <= TEXT_HEIGHT_PT) ??
    Math.min(...FONT_SIZES_PT);

// The converters add no margins. box-decoration-break repeats the padding on each page of a longer petition.
const buildStyleSheet = fontSizePt => `
@page { size: A4; margin: 0; }
body {
    box-sizing: border-box; width: 210mm; margin: 0; padding: 25mm;
    -webkit-box-decoration-break: clone; box-decoration-break: clone;
    font: ${fontSizePt}pt/${LINE_HEIGHT} 'Times New Roman', Times, serif; color: #000; background: #fff;
    -webkit-text-size-adjust: none;
}
p { margin: 0; white-space: pre-wrap; overflow-wrap: break-word; }
.date { text-align: right; }
.addressee { margin: 2.5em 0 2em; text-align: center; font-weight: bold; }
.subject { margin-bottom: 1.5em; }
.paragraph { margin-bottom: ${PARAGRAPH_GAP_EM}em; text-indent: 10mm; text-align: justify; }
.signatures { display: flex; justify-content: flex-end; margin: 2em 0; break-inside: avoid; }
.signature { width: 50%; text-align: center; }
.signing-space { height: 4.5em; }
.attachments { margin-top: 1em; }`;

const renderLine = (segments, className) =>
    `<p${className ? ` class="${className}"` : ''}>${escapeHtml(joinSegments(segments))}</p>`;

const renderLines = (lines, className) => lines.map(segments => renderLine(segments, className)).join('\n');

const renderSignature = ({ statement = [], name, title }) =>
    `<div class="signature">${renderLine(statement, 'signing-space')}${renderLines([name, title])}</div>`;

/** Returns a composed petition as an A4 HTML document. */
export const buildPetitionHtml = petition => `<!DOCTYPE html>
<html lang="tr">
<head>
<meta charset="utf-8">
<title>${escapeHtml(joinSegments(petition.subject))}</title>
<style>${buildStyleSheet(selectFontSizePt(petition))}</style>
</head>
<body>
${renderLine(petition.date, 'date')}
${renderLine(petition.addressee, 'addressee')}
${renderLine(petition.subject, 'subject')}
${renderLines(petition.paragraphs, 'paragraph')}
<div class="signatures">${petition.signatures.map(renderSignature).join('')}</div>
${renderLines(petition.contactLines)}
${petition.attachmentLines.length > 0 ? `<div class="attachments">${renderLines(petition.attachmentLines)}</div>` : ''}
</body>
</html>`;

/** 'yillik-izin-dilekcesi-2026-10-14' */
export const buildPetitionFileName = (template, petitionDate) =>
    foldTurkishText(`${template.shortTitle} dilekçesi ${petitionDate}`).replace(/[^a-z0-9]+/g, '-');
