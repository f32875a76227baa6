const { exportBackup, pickBackupFile } = require('../support/backup');
const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');

test('backup', async ({ app, page }) => {
    await app.open({ sample: 'health' });
    await app.press('Ayarlar');
    await app.press(/Yedek al/);
    await captureScreen(page, 'backup-export');
    await app.press('Vazgeç');
    await app.waitForSheetToClose();
    const backupText = await exportBackup(app);
    await captureScreen(page, 'backup-settings', { scrollTo: app.getButton(/Yedek al/) });

    await app.press(/Yedekten geri yükle/);
    await captureScreen(page, 'backup-import');
    await pickBackupFile(app, backupText.replace('"netKurus":', '"netKurus":-'));
    await captureScreen(page, 'backup-import-rejected');
    await pickBackupFile(app, backupText, 'Başka dosya seç');
    await captureScreen(page, 'backup-import-review');
    await app.press('Geri yükle');
    await captureScreen(page, 'backup-import-confirm');
});
