import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useSettings } from '../../context/SettingsContext';
import { useShowToast } from '../../context/ToastContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { formatDate } from '../../utils/dateFormat';

/** Offers to store the calculator's `serviceStartDate` in the Profile, from which the balance is calculated. */
export const SaveServiceStartRow = ({ serviceStartDate }) => {
    const { t } = useTranslation();
    const storedDate = useSettings().serviceStartDate;
    const updateSettings = useUpdateSettings();
    const showToast = useShowToast();

    const saveServiceStart = async () => {
        const { isSuccess } = await updateSettings({ serviceStartDate });
        if (isSuccess) {
            showToast({ message: t('leave.calculator.savedToProfile') });
        }
    };

    return (
        <ListRow
            icon="account-check-outline"
            color="accent"
            title={t('leave.calculator.saveToProfile')}
            subtitle={
                storedDate
                    ? t('leave.calculator.replaceInProfileHint', { date: formatDate(storedDate) })
                    : t('leave.calculator.saveToProfileHint')
            }
            trailingIcon={null}
            onPress={saveServiceStart}
        />
    );
};
