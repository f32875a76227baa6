import { useMutation } from '@tanstack/react-query';
import { USER_DATA_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { replaceUserData } from '../../database/backupRepository';
import { assertBackupSize, parseBackupText } from '../../documents/backup/backupFile';
import { useDatabaseMutation } from '../useDatabaseMutation';

/** A mutation that lets the user pick a file. Its data is the validated backup, or currentBackup after a cancel. */
export const usePickBackup = () => {
    const { fileSystem } = useServices();
    return useMutation({
        mutationFn: async (currentBackup = null) => {
            const file = await fileSystem.pickFile();
            if (!file) {
                return currentBackup;
            }
            assertBackupSize(file.byteCount);
            return parseBackupText(await file.readText());
        },
        // A backup can be megabytes, so it is released when the screen closes.
        gcTime: 0,
    });
};

export const useImportBackup = () =>
    useDatabaseMutation(USER_DATA_SCOPES, ({ database }, backup) => replaceUserData(database, backup));
