import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useOpenLink } from '../useOpenLink';

/** Returns a function that opens the store's page for changing or cancelling the subscription. */
export const useManageSubscription = () => {
    const { billing } = useServices();
    const { premiumProductId } = useSettings();
    const openLink = useOpenLink();
    return () => openLink(billing.getManageUrl(premiumProductId));
};
