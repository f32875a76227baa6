import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../context/ToastContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { translate } from '../../locales/i18n';

/** A row that writes `changes`, taken from a calculator's inputs, to the Profile. */
export const SaveToProfileRow = ({ changes, title, subtitle }) => {
    const updateSettings = useUpdateSettings();
    const showToast = useShowToast();

    const saveChanges = async () => {
        const { isSuccess } = await updateSettings(changes);
        if (isSuccess) {
            showToast({ message: translate('profile.saved') });
        }
    };

    return (
        <ListRow
            icon="account-check-outline"
            color="accent"
            title={title}
            subtitle={subtitle}
            trailingIcon={null}
            onPress={saveChanges}
        />
    );
};
