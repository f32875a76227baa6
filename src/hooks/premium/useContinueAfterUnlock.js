import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PAYWALL_TRANSITION_MS } from '../../config/paywall';
import { usePremium } from '../../context/PremiumContext';
import { useShowToast } from '../../context/ToastContext';

// The action may present a modal or the share sheet, which iOS can drop during a screen transition. The Paywall
// unmounts at goBack and gets no transitionEnd event, so the action waits for the duration plus a margin.
const ACTION_DELAY_MS = Platform.select({ ios: PAYWALL_TRANSITION_MS + 100, default: 0 });

/**
 * Closes the Paywall and runs the attempted action once premium is active, whichever way it became so. While a
 * legal text covers the Paywall, this waits for the user to return. Returns false if the Paywall was opened only
 * to show an active subscription; it then stays open.
 */
export const useContinueAfterUnlock = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const showToast = useShowToast();
    const { isPremium, attemptedAction } = usePremium();
    const [isAwaitingUnlock] = useState(!isPremium || attemptedAction.current !== null);

    useEffect(() => {
        // navigation.isFocused() turns false at goBack, a render earlier than isFocused.
        if (isAwaitingUnlock && isPremium && isFocused && navigation.isFocused()) {
            const action = attemptedAction.current;
            navigation.goBack();
            showToast({ message: t('premium.activated') });
            setTimeout(() => action?.(), ACTION_DELAY_MS);
        }
    }, [isAwaitingUnlock, isPremium, isFocused, navigation, attemptedAction, showToast, t]);

    useEffect(
        () => () => {
            attemptedAction.current = null;
        },
        [attemptedAction],
    );

    return isAwaitingUnlock;
};
