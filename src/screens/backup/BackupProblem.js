import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { BackupError, MAX_BACKUP_MEGABYTES } from '../../documents/backup/backupFile';

/** Says why a file cannot be imported. An error that is not a BackupError came from reading the file. */
export const BackupProblem = ({ error, onPickAnother }) => {
    const { t, i18n } = useTranslation();
    const { problem, tableName, rowIndex } = error instanceof BackupError ? error : { problem: 'unreadable' };
    const sectionKey = `backup.tables.${tableName}`;
    const location =
        i18n.exists(sectionKey) &&
        t(Number.isInteger(rowIndex) ? 'backup.rowLocation' : 'backup.location', {
            section: t(sectionKey),
            rowNumber: rowIndex + 1,
        });
    const sentences = [
        location,
        t(`backup.problems.${problem}.message`, { maximum: MAX_BACKUP_MEGABYTES }),
        t('backup.unchanged'),
    ];

    return (
        <EmptyState
            icon="file-alert-outline"
            tone="danger"
            title={t(`backup.problems.${problem}.title`)}
            message={sentences.filter(Boolean).join(' ')}
            action={{ label: t('backup.pickAnother'), onPress: onPickAnother }}
        />
    );
};
