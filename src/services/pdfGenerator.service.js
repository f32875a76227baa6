import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { TEMPORARY_PDF_PREFIX, prepareExportPath } from './exportFiles';

// Android gives up by itself after 30 s. iOS never settles a conversion whose page fails to load.
const CONVERSION_TIMEOUT_MS = 35000;

// A4 in points. A height rounded up to 842 adds a blank second page on iOS. The padding and the colour replace
// the iOS defaults of 10 pt and cream; Android has neither.
const PAGE_OPTIONS = {
    width: 595.28,
    height: 841.89,
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
};

const convertHtml = html =>
    new Promise((resolve, reject) => {
        const timeoutId = setTimeout(
            () => reject(new Error(`PDF conversion did not finish within ${CONVERSION_TIMEOUT_MS} ms`)),
            CONVERSION_TIMEOUT_MS,
        );
        generatePDF({ ...PAGE_OPTIONS, html, fileName: TEMPORARY_PDF_PREFIX })
            .then(resolve, reject)
            .finally(() => clearTimeout(timeoutId));
    });

// Android appends random digits to the converter's file name, so the file is moved to the name that users see.
const writePdfFile = async ({ html, fileName }) => {
    const { filePath: temporaryPath } = await convertHtml(html);
    const filePath = await prepareExportPath(`${fileName}.pdf`);
    await moveFile(temporaryPath, filePath);
    return { filePath };
};

/** Returns the pdfGenerator service. Calls are queued, because both converters handle one document at a time. */
export const createPdfGenerator = () => {
    let queue = Promise.resolve();
    return {
        createPdf: document => {
            const result = queue.then(() => writePdfFile(document));
            // The caller receives the failure through `result`; the queue only waits for it.
            queue = result.catch(() => {});
            return result;
        },
    };
};
