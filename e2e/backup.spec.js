const { exportBackup, pickBackupFile } = require('./support/backup');
const { expect, test } = require('./support/fixtures');

test('moves the records to a fresh install through a file saved by a Windows editor', async ({ app }) => {
    await app.open({ sample: 'health' });
    const shiftsBefore = await app.readRows('shift_entries');
    await app.press('Ayarlar');
    const backupText = await exportBackup(app);
    await app.runInPreview(preview => preview.restart(preview.clearAppData));

    await app.press('Yedeğim var');
    await pickBackupFile(
        app,
        `\ufeff${JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n')}`,
    );
    await app.press('Geri yükle');

    await expect(app.getText('Günaydın, Elif')).toBeVisible();
    expect(await app.readRows('shift_entries')).toEqual(shiftsBefore);
});
