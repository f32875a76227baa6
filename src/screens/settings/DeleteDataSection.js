import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { STORE_NAME } from '../../config/store';
import { useDeleteAllData } from '../../hooks/settings/useDeleteAllData';

export const DeleteDataSection = () => {
    const { t } = useTranslation();
    const deleteAllData = useDeleteAllData();
    const [step, setStep] = useState('idle');
    const isDeleting = step === 'deleting';

    // Deleting unmounts this screen, so it starts only after the sheet has closed.
    const handleSheetClosed = async () => {
        if (isDeleting) {
            await deleteAllData();
            setStep('idle');
        }
    };

    return (
        <>
            <ListSection>
                <ListRow
                    icon="trash-can-outline"
                    color="danger"
                    title={t('settings.deleteAll.action')}
                    disabled={isDeleting}
                    trailing={isDeleting && <ActivityIndicator size={18} aria-hidden />}
                    trailingIcon={null}
                    onPress={() => setStep('confirming')}
                />
            </ListSection>
            <ConfirmSheet
                isVisible={step === 'confirming'}
                isDestructive
                title={t('settings.deleteAll.title')}
                message={t('settings.deleteAll.message')}
                confirmLabel={t('settings.deleteAll.confirm')}
                onConfirm={() => setStep('deleting')}
                onCancel={() => setStep(current => (current === 'confirming' ? 'idle' : current))}
                onClosed={handleSheetClosed}
            >
                <InlineAlert
                    tone="neutral"
                    message={t('settings.deleteAll.subscriptionNote', { store: STORE_NAME })}
                />
            </ConfirmSheet>
        </>
    );
};
