const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

const openOptions = async (app, sample) => {
    await app.open({ sample, isPremium: true });
    await app.openTab('Takvim');
    await app.press('PDF olarak paylaş');
};

test('calendar PDF', async ({ app, page }) => {
    await openOptions(app, 'health');
    await app.toggleSwitch('Tahmini ücreti göster');
    await captureScreen(page, 'calendar-pdf-options');

    await app.press('Önizle');
    await captureScreen(page, 'calendar-pdf-preview');

    await app.runInPreview(({ services }) => {
        services.shareService.shareFile = () => Promise.reject(new Error('No activity found'));
    });
    await captureScreen(page, 'calendar-pdf-share-failed', { prepare: () => app.press('Paylaş') });
});

test('calendar PDF without pay, while converting and after a failure', async ({ app, page }) => {
    await openOptions(app);
    await captureScreen(page, 'calendar-pdf-options-no-pay');

    await app.runInPreview(({ services }) => {
        services.pdfGenerator.createPdf = () => Promise.reject(new Error('Conversion failed'));
    });
    await app.press('Önizle');
    await captureScreen(page, 'calendar-pdf-failed');

    await app.runInPreview(({ services }) => {
        services.pdfGenerator.createPdf = async () => ({ filePath: '/exports/missing.pdf' });
    });
    await app.press('Yeniden dene');
    await captureScreen(page, 'calendar-pdf-viewer-failed');

    await app.runInPreview(({ services }) => {
        services.pdfGenerator.createPdf = () => new Promise(() => {});
    });
    await app.press('Yeniden dene');
    await captureScreen(page, 'calendar-pdf-loading');
});
