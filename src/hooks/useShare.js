import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';

/**
 * Returns a function that runs openShareSheet(services, ...arguments) and resolves to whether the user shared.
 * A failure is shown as a toast with a retry action. Cancelling the share sheet is not a failure.
 */
export const useShare = openShareSheet => {
    const { t } = useTranslation();
    const services = useServices();
    const showToast = useShowToast();

    const share = async (...shareArguments) => {
        try {
            const { isShared } = await openShareSheet(services, ...shareArguments);
            return isShared;
        } catch {
            showToast({
                message: t('share.failed'),
                tone: 'danger',
                action: { label: t('actions.retry'), onPress: () => share(...shareArguments) },
            });
            return false;
        }
    };
    return share;
};
