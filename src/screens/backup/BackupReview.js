import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeferredConfirmSheet } from '../../components/DeferredConfirmSheet';
import { IconBadge } from '../../components/IconBadge';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ROUTES } from '../../config/routes';
import { PROFESSION_ICONS } from '../../config/tools';
import { useSettings } from '../../context/SettingsContext';
import { useShowToast } from '../../context/ToastContext';
import { useImportBackup } from '../../hooks/backup/useImportBackup';
import { formatDate } from '../../utils/dateFormat';
import { getTimestampDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numberFormat';

const COUNTED_TABLE_ICONS = {
    shift_entries: 'calendar-month-outline',
    salary_months: 'wallet-outline',
    overtime_entries: 'clock-plus-outline',
    leaves: 'beach',
    saved_calculations: 'bookmark-outline',
    petition_drafts: 'file-document-edit-outline',
};

/** Shows what a validated backup holds and imports it. During onboarding there is no data to replace. */
export const BackupReview = ({ backup, onPickAnother }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { disclaimerAccepted: hasOwnData } = useSettings();
    const showToast = useShowToast();
    const importBackup = useImportBackup();
    const [isAsking, setIsAsking] = useState(false);
    const [isImporting, setIsImporting] = useState(false);
    const { profession, fullName } = backup.settings;

    const restoreBackup = async () => {
        setIsImporting(true);
        const { isSuccess } = await importBackup(backup);
        setIsImporting(false);
        if (isSuccess) {
            showToast({ message: t('backup.imported') });
        }
        // A reset remounts the tabs, whose state may refer to replaced records. Onboarding moves to Home by itself.
        if (isSuccess && hasOwnData) {
            navigation.reset({ index: 0, routes: [{ name: ROUTES.TABS }] });
        }
    };

    const footer = (
        <>
            <Button
                label={t('backup.restore')}
                isLoading={isImporting}
                onPress={hasOwnData ? () => setIsAsking(true) : restoreBackup}
            />
            <Button
                variant="plain"
                label={t('backup.pickAnother')}
                isDisabled={isImporting}
                onPress={onPickAnother}
            />
        </>
    );

    return (
        <ScreenLayout footer={footer}>
            <ListSection>
                <ListRow
                    leading={<IconBadge icon={PROFESSION_ICONS[profession]} />}
                    title={fullName ?? t(`professions.${profession}.name`)}
                    subtitle={t('backup.createdOn', {
                        date: formatDate(getTimestampDate(backup.createdAt)),
                    })}
                />
            </ListSection>
            {hasOwnData && <InlineAlert icon="alert-outline" message={t('backup.replaceWarning')} />}
            <ListSection title={t('backup.contents')} note={t('backup.premiumNote')}>
                {Object.entries(COUNTED_TABLE_ICONS).map(([tableName, icon]) => (
                    <ListRow
                        key={tableName}
                        icon={icon}
                        title={t(`backup.tables.${tableName}`)}
                        value={formatNumber(backup.tables[tableName].length)}
                    />
                ))}
            </ListSection>
            <DeferredConfirmSheet
                isVisible={isAsking}
                isDestructive
                title={t('backup.replaceTitle')}
                message={t('backup.replaceMessage')}
                confirmLabel={t('backup.replaceConfirm')}
                onClose={() => setIsAsking(false)}
                onConfirmed={restoreBackup}
            />
        </ScreenLayout>
    );
};
