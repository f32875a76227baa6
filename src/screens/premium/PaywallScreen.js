import { useIsPremium } from '../../hooks/usePremiumGate';
import { useContinueAfterUnlock } from '../../hooks/premium/useContinueAfterUnlock';
import { ActiveSubscription } from './ActiveSubscription';
import { PaywallOffer } from './PaywallOffer';

export const PaywallScreen = ({ route }) => {
    const isPremium = useIsPremium();
    const isAwaitingUnlock = useContinueAfterUnlock();

    // After a purchase the offer stays in view while the screen slides away.
    return isPremium && !isAwaitingUnlock ? (
        <ActiveSubscription />
    ) : (
        <PaywallOffer feature={route.params?.feature} />
    );
};
