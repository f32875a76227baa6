import { act, screen } from '@testing-library/react-native';
import seededTypes from '../src/data/shiftTypes.json';
import { openApp, openTab, press, toggleSwitch, waitForIdle } from './support/app';
import { buyPremium, queryPaywall } from './support/premium';

const PDF_PATH = '/exports/takvim-2026-10.pdf';
const DUTY_ENTRY = {
    id: 'duty',
    date: '2026-10-03',
    start: '08:00',
    end: '08:00',
    typeId: seededTypes.duty24.id,
};

const openCalendar = async options => {
    const services = await openApp({ isPremium: true, tables: { shift_entries: [DUTY_ENTRY] }, ...options });
    await openTab('Takvim');
    return services;
};

const openOptions = async options => {
    const services = await openCalendar(options);
    await press('PDF olarak paylaş');
    return services;
};

const openPreview = async () => {
    const services = await openOptions();
    await press('Önizle');
    return services;
};

describe('the options', () => {
    test('are behind the Paywall for a free user', async () => {
        await openOptions({ isPremium: false });

        expect(queryPaywall()).toBeOnTheScreen();
    });

    test('open after a purchase', async () => {
        await openOptions({ isPremium: false });

        await buyPremium();

        expect(screen.getByRole('button', { name: 'Önizle' })).toBeOnTheScreen();
    });

    test('leave pay out by default', async () => {
        const { fileSystem } = await openPreview();

        expect(fileSystem.files.get(PDF_PATH)).not.toContain('₺');
    });

    test('add the pay estimate when it is turned on', async () => {
        const { fileSystem } = await openOptions();

        await toggleSwitch('Tahmini ücreti göster');
        await press('Önizle');

        expect(fileSystem.files.get(PDF_PATH)).toContain('₺3.940,16');
    });

    test('have no pay switch for a month without pay', async () => {
        await openOptions({ tables: {} });

        expect(screen.queryByRole('switch')).toBeNull();
    });

    test('print the month that the calendar shows', async () => {
        await openCalendar();
        await press('Sonraki ay');
        await press('PDF olarak paylaş');

        await press('Önizle');

        expect(screen.getByTestId('pdf-viewer')).toHaveTextContent('/exports/takvim-2026-11.pdf');
    });
});

describe('the preview', () => {
    test('shares the file as a PDF', async () => {
        const { shareService } = await openPreview();

        await press('Paylaş');

        expect(shareService.sharedItems).toMatchObject([{ filePath: PDF_PATH, mimeType: 'application/pdf' }]);
    });

    test('offers no sharing until the file is ready', async () => {
        const { pdfGenerator } = await openOptions();
        jest.spyOn(pdfGenerator, 'createPdf').mockReturnValueOnce(new Promise(() => {}));

        await press('Önizle');
        await waitForIdle();

        expect(screen.getByText('PDF hazırlanıyor')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Paylaş' })).toBeNull();
    });

    test('shows a failed conversion and succeeds on a retry', async () => {
        const { pdfGenerator } = await openOptions();
        jest.spyOn(pdfGenerator, 'createPdf').mockRejectedValueOnce(new Error('disk full'));
        await press('Önizle');
        expect(screen.getByText('PDF oluşturulamadı')).toBeOnTheScreen();

        await press('Yeniden dene');

        expect(screen.getByTestId('pdf-viewer')).toHaveTextContent(PDF_PATH);
    });

    test('shares the file after the viewer has failed', async () => {
        const { shareService, PdfViewer } = await openPreview();
        await act(async () => screen.UNSAFE_getByType(PdfViewer).props.onError());

        await press('Paylaş');

        expect(shareService.sharedItems).toMatchObject([{ filePath: PDF_PATH }]);
    });

    test('creates the file again on a retry after the viewer has failed', async () => {
        const { fileSystem, PdfViewer } = await openPreview();
        await fileSystem.clearExportFiles();
        await act(async () => screen.UNSAFE_getByType(PdfViewer).props.onError());

        await press('Yeniden dene');

        expect(fileSystem.files.has(PDF_PATH)).toBe(true);
        expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen();
    });

    test('shows the current file when the same document is opened after another of the same name', async () => {
        const { fileSystem } = await openPreview();
        await press('Geri');
        await press('PDF olarak paylaş');
        await toggleSwitch('Tahmini ücreti göster');
        await press('Önizle');
        await press('Geri');

        await press('PDF olarak paylaş');
        await press('Önizle');

        expect(fileSystem.files.get(PDF_PATH)).not.toContain('₺');
    });

    test('shows no message when the share sheet is cancelled', async () => {
        const { shareService } = await openPreview();
        jest.spyOn(shareService, 'shareFile').mockResolvedValueOnce({ isShared: false });

        await press('Paylaş');

        expect(screen.queryByText(/Paylaşılamadı/)).toBeNull();
        expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen();
    });

    test('shows a failed share and succeeds on a retry', async () => {
        const { shareService } = await openPreview();
        jest.spyOn(shareService, 'shareFile').mockRejectedValueOnce(new Error('no activity found'));
        await press('Paylaş');
        expect(screen.getByText('Paylaşılamadı.')).toBeOnTheScreen();

        await press('Yeniden dene');

        expect(shareService.sharedItems).toHaveLength(1);
    });
});
