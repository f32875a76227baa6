import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { ROUTES } from '../config/routes';
import { usePremium } from '../context/PremiumContext';

export const useIsPremium = () => usePremium().isPremium;

/**
 * Returns { isPremium, runWithPremium(feature, action), openPaywall(feature) }; `feature` is a PREMIUM_FEATURES
 * value. runWithPremium returns action() for a subscriber. Otherwise it opens the Paywall, which calls `action`
 * once if premium becomes active before the user closes it. `action` must therefore not test isPremium itself.
 */
export const usePremiumGate = () => {
    const navigation = useNavigation();
    const { isPremium, attemptedAction } = usePremium();

    return useMemo(() => {
        const navigateToPaywall = (feature, action) => {
            attemptedAction.current = action;
            Keyboard.dismiss();
            navigation.navigate(ROUTES.PAYWALL, { feature });
        };
        return {
            isPremium,
            runWithPremium: (feature, action) => (isPremium ? action() : navigateToPaywall(feature, action)),
            openPaywall: feature => navigateToPaywall(feature, null),
        };
    }, [navigation, isPremium, attemptedAction]);
};
