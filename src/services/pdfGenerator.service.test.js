import { files, resetFileSystem } from '../../__tests__/support/nativeFileSystem';
import { createNativeError, nativeModules } from '../../__tests__/support/nativeModules';
import { createPdfGenerator } from './pdfGenerator.service';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../__tests__/support/nativeFileSystem'));
jest.useFakeTimers();

const { convert } = nativeModules.HtmlToPdf;
const PETITION = { html: '<p>Dilekçe</p>', fileName: 'dilekce' };
const PETITION_PATH = '/app/Library/Caches/exports/dilekce.pdf';

const hangNextConversion = () => convert.mockReturnValueOnce(new Promise(() => {}));

let pdfGenerator;

beforeEach(() => {
    resetFileSystem();
    convert.mockReset().mockImplementation(async ({ html, fileName }) => {
        const filePath = `/app/tmp/${fileName}4821.pdf`;
        files.set(filePath, html);
        return { filePath, numberOfPages: '1', base64: '' };
    });
    pdfGenerator = createPdfGenerator();
});

test('requests a white A4 page without padding', async () => {
    await pdfGenerator.createPdf(PETITION);

    expect(convert.mock.calls[0][0]).toMatchObject({
        width: 595.28,
        height: 841.89,
        padding: 0,
        bgColor: '#FFFFFF',
    });
});

test('moves the PDF to the export directory under the requested name', async () => {
    expect(await pdfGenerator.createPdf(PETITION)).toEqual({ filePath: PETITION_PATH });
    expect([...files.keys()]).toEqual([PETITION_PATH]);
});

test('replaces an earlier PDF of the same name', async () => {
    await pdfGenerator.createPdf(PETITION);
    await pdfGenerator.createPdf({ ...PETITION, html: '<p>Yeni</p>' });

    expect(files.get(PETITION_PATH)).toBe('<p>Yeni</p>');
});

test('starts no conversion while another is running', async () => {
    hangNextConversion();
    pdfGenerator.createPdf(PETITION).catch(() => {});
    pdfGenerator.createPdf(PETITION);

    await jest.advanceTimersByTimeAsync(1000);

    expect(convert).toHaveBeenCalledTimes(1);
    jest.clearAllTimers();
});

test('rejects a conversion that never finishes', async () => {
    hangNextConversion();
    const outcome = pdfGenerator.createPdf(PETITION).catch(error => error.message);

    await jest.advanceTimersByTimeAsync(35000);

    expect(await outcome).toBe('PDF conversion did not finish within 35000 ms');
});

test('converts the next document after a failure', async () => {
    convert.mockRejectedValueOnce(createNativeError('PDF_WRITE_FAILED'));

    await expect(pdfGenerator.createPdf(PETITION)).rejects.toMatchObject({ code: 'PDF_WRITE_FAILED' });
    await expect(pdfGenerator.createPdf(PETITION)).resolves.toEqual({ filePath: PETITION_PATH });
});
