import { readUserData } from '../../database/backupRepository';
import { buildBackupFileName, buildBackupText } from '../../documents/backup/backupFile';
import { useShare } from '../useShare';
import { useUpdateSettings } from '../useUpdateSettings';

/** Returns a function that offers the backup file in the share sheet, and records the time if the user shares it. */
export const useExportBackup = () => {
    const updateSettings = useUpdateSettings();

    return useShare(async ({ clock, database, fileSystem, shareService }) => {
        const now = clock.now();
        const text = buildBackupText(await readUserData(database), now);
        const filePath = await fileSystem.writeExportFile(buildBackupFileName(now), text);
        const { isShared } = await shareService.shareFile({ filePath, mimeType: 'application/json' });
        if (isShared) {
            await updateSettings({ lastBackupAt: now.toISOString() });
        }
        return { isShared };
    });
};
