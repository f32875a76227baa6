import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useShowToast } from '../../context/ToastContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export const SaveToProfileOffer = ({ changes }) => {
    const { t } = useTranslation();
    const updateSettings = useUpdateSettings();
    const showToast = useShowToast();

    const saveChanges = async () => {
        const { isSuccess } = await updateSettings(changes);
        if (isSuccess) {
            showToast({ message: t('profile.saved') });
        }
    };

    return (
        <FieldFrame hint={t('petitions.saveToProfileHint')}>
            <Button
                variant="tinted"
                icon="account-check-outline"
                label={t('petitions.saveToProfile')}
                onPress={saveChanges}
            />
        </FieldFrame>
    );
};
