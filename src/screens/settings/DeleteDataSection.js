import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredConfirmSheet } from '../../components/DeferredConfirmSheet';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Spinner } from '../../components/Spinner';
import { STORE_NAME } from '../../config/store';
import { useDeleteAllData } from '../../hooks/settings/useDeleteAllData';

export const DeleteDataSection = () => {
    const { t } = useTranslation();
    const deleteAllData = useDeleteAllData();
    const [isAsking, setIsAsking] = useState(false);
    const [isDeleting, setIsDeleting] = useState(false);

    const handleConfirmed = async () => {
        setIsDeleting(true);
        await deleteAllData();
        setIsDeleting(false);
    };

    return (
        <>
            <ListSection>
                <ListRow
                    icon="trash-can-outline"
                    color="danger"
                    title={t('settings.deleteAll.action')}
                    disabled={isDeleting}
                    trailing={isDeleting && <Spinner aria-hidden />}
                    trailingIcon={null}
                    onPress={() => setIsAsking(true)}
                />
            </ListSection>
            <DeferredConfirmSheet
                isVisible={isAsking}
                isDestructive
                title={t('settings.deleteAll.title')}
                message={t('settings.deleteAll.message')}
                confirmLabel={t('settings.deleteAll.confirm')}
                onClose={() => setIsAsking(false)}
                onConfirmed={handleConfirmed}
            >
                <InlineAlert
                    tone="neutral"
                    message={t('settings.deleteAll.subscriptionNote', { store: STORE_NAME })}
                />
            </DeferredConfirmSheet>
        </>
    );
};
