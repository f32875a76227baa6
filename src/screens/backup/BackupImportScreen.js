import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { usePickBackup } from '../../hooks/backup/useImportBackup';
import { BackupProblem } from './BackupProblem';
import { BackupReview } from './BackupReview';

export const BackupImportScreen = () => {
    const { t } = useTranslation();
    const { data: backup, error, isPending, mutate: pickBackup } = usePickBackup();

    if (isPending) {
        return <LoadingState message={t('backup.reading')} />;
    }
    if (backup) {
        return <BackupReview backup={backup} onPickAnother={() => pickBackup(backup)} />;
    }
    return (
        <ScreenLayout>
            {error ? (
                <BackupProblem error={error} onPickAnother={pickBackup} />
            ) : (
                <EmptyState
                    icon="tray-arrow-down"
                    title={t('backup.pickTitle')}
                    message={t('backup.pickMessage')}
                    action={{ label: t('backup.pick'), onPress: pickBackup }}
                />
            )}
        </ScreenLayout>
    );
};
