import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../config/routes';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';

export const useIsPremium = () => {
    const { clock } = useServices();
    const { premiumActive, premiumExpiresAt } = useSettings();
    return premiumActive && clock.now() < new Date(premiumExpiresAt);
};

/** Returns { isPremium, runWithPremium(feature, action) }. A locked feature opens the Paywall. */
export const usePremiumGate = () => {
    const navigation = useNavigation();
    const isPremium = useIsPremium();
    const runWithPremium = (feature, action) =>
        isPremium ? action() : navigation.navigate(ROUTES.PAYWALL, { feature });
    return { isPremium, runWithPremium };
};
