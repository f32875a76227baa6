import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredConfirmSheet } from '../../components/DeferredConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ROUTES } from '../../config/routes';
import { useSettings } from '../../context/SettingsContext';
import { useShowToast } from '../../context/ToastContext';
import { useExportBackup } from '../../hooks/backup/useExportBackup';
import { formatDate } from '../../utils/dateFormat';
import { getTimestampDate } from '../../utils/dates';

export const BackupSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { lastBackupAt } = useSettings();
    const showToast = useShowToast();
    const exportBackup = useExportBackup();
    const [isAsking, setIsAsking] = useState(false);

    const shareBackup = async () => {
        if (await exportBackup()) {
            showToast({ message: t('backup.exported') });
        }
    };

    return (
        <>
            <ListSection title={t('backup.section')} note={t('backup.sectionNote')}>
                <ListRow
                    icon="tray-arrow-up"
                    title={t('backup.export')}
                    subtitle={
                        lastBackupAt
                            ? t('backup.lastBackup', {
                                  date: formatDate(getTimestampDate(lastBackupAt)),
                              })
                            : t('backup.noBackup')
                    }
                    onPress={() => setIsAsking(true)}
                />
                <ListRow
                    icon="tray-arrow-down"
                    title={t('backup.import')}
                    subtitle={t('backup.importSummary')}
                    onPress={() => navigation.navigate(ROUTES.BACKUP_IMPORT)}
                />
            </ListSection>
            <DeferredConfirmSheet
                isVisible={isAsking}
                title={t('backup.exportTitle')}
                message={t('backup.exportMessage')}
                confirmLabel={t('backup.exportConfirm')}
                onClose={() => setIsAsking(false)}
                onConfirmed={shareBackup}
            />
        </>
    );
};
