import { getAppStoreExpiry } from './expiry';
import { buildStatus } from './subscriptionStatus';

/** The parts of the billing service that are specific to the App Store. */
export const createAppStore = ({ store, clock }) => {
    const processPurchases = async purchases =>
        buildStatus(purchases, purchase =>
            getAppStoreExpiry({ ...purchase, nowTime: clock.now().getTime() }),
        );

    const getStatus = async () => processPurchases(await store.queryPurchases());

    const restore = async onStoreSheetOpen => {
        onStoreSheetOpen?.();
        try {
            await store.syncPurchases();
        } catch (error) {
            // The phone may hold the entitlement although the sign-in failed.
            const status = await getStatus();
            if (status.active) {
                return status;
            }
            throw error;
        }
        return getStatus();
    };

    return {
        processPurchases,
        getStatus,
        restore,
        getManageUrl: () => 'https://apps.apple.com/account/subscriptions',
    };
};
