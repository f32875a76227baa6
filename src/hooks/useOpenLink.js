import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowToast } from '../context/ToastContext';

/** Returns a function that opens a URL outside the app and reports a failure as a toast. */
export const useOpenLink = () => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    return url =>
        Linking.openURL(url).catch(() => showToast({ message: t('states.linkFailed'), tone: 'danger' }));
};
