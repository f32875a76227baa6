import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useShowToast } from '../../context/ToastContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

/** `getChanges` returns the values to save. It is a function so that typing in a field does not re-render this. */
export const SaveToProfileOffer = memo(({ getChanges }) => {
    const { t } = useTranslation();
    const updateSettings = useUpdateSettings();
    const showToast = useShowToast();

    const saveChanges = async () => {
        const { isSuccess } = await updateSettings(getChanges());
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
});
