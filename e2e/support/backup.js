/** Presses the button that opens the file picker and picks a file that holds `text`. */
const pickBackupFile = async (app, text, buttonName = 'Dosya seç') => {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.press(buttonName);
    await (
        await fileChooser
    ).setFiles({ name: 'yedek.json', mimeType: 'application/json', buffer: Buffer.from(text) });
};

/** Takes a backup from the open Settings screen and returns the file's text. */
const exportBackup = async app => {
    await app.press(/Yedek al/);
    await app.press('Yedeği paylaş');
    await app.getText('Yedek paylaşıldı. Dosyanın kaydedildiğini kontrol edin.').waitFor();
    return app.runInPreview(({ services }) => services.shareService.sharedItems.at(-1).text);
};

module.exports = { exportBackup, pickBackupFile };
