import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { useShowToast } from '../../context/ToastContext';
import { getPayProfile } from '../../domain/profile';
import { useUpdateSettings } from '../useUpdateSettings';

/** Returns `payProfile` and getFieldProps(name), whose onChange saves that Profile value at once. */
export const usePayProfileFields = () => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const updateSettings = useUpdateSettings();
    // Shown during the write, because a native switch springs back while its value prop is unchanged.
    const [pendingChanges, setPendingChanges] = useState(null);
    const payProfile = { ...getPayProfile(useSettings()), ...pendingChanges };

    const saveChanges = async changes => {
        setPendingChanges(changes);
        const { isSuccess } = await updateSettings(changes);
        setPendingChanges(null);
        if (isSuccess) {
            showToast({ message: t('calendar.summary.payProfile.saved') });
        }
    };

    const getFieldProps = name => ({
        label: t(`profileFields.${name}`),
        value: payProfile[name],
        onChange: value => saveChanges({ [name]: value }),
    });

    return { payProfile, getFieldProps };
};
