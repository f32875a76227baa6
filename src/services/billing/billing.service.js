import { Platform } from 'react-native';
import { BillingError, PRODUCT_IDS } from '../../domain/billing';
import { createAppStore } from './appStore';
import { chooseOffer, listPlans } from './offers';
import { createPlayStore } from './playStore';
import { PLAY_CODES, queryWithRetry, toBillingError } from './storeErrors';
import { PENDING_STATUS } from './subscriptionStatus';

const mapErrors = promise =>
    promise.catch(error => {
        throw toBillingError(error);
    });

/** Returns the BillingService. `store` is the module of specs/NativeBilling.js. */
export const createBillingService = ({ store, flagStorage, clock }) => {
    const createPlatformStore = Platform.OS === 'android' ? createPlayStore : createAppStore;
    const platformStore = createPlatformStore({ store, flagStorage, clock });

    const queryProducts = productIds => queryWithRetry(() => store.queryProducts(productIds));

    const getProducts = async () => {
        const products = listPlans(await queryProducts(PRODUCT_IDS));
        if (products.length === 0) {
            throw new BillingError('refused', `the store sells none of ${PRODUCT_IDS.join(', ')}`);
        }
        return { ...(await platformStore.getStatus()), products };
    };

    const confirmOwnership = async productId => {
        const status = await platformStore.getStatus();
        if (!status.active && !status.pending) {
            throw new BillingError('refused', `the store lists no purchase of ${productId}`);
        }
        return status;
    };

    const buyOffer = async (productId, offer) => {
        const { isPending, purchases } = await store.purchase(productId, offer.offerToken);
        if (purchases.length > 0) {
            return platformStore.processPurchases(purchases, offer);
        }
        return isPending ? PENDING_STATUS : confirmOwnership(productId);
    };

    const purchase = async (productId, onStoreSheetOpen) => {
        // Offer tokens go stale, so the product is queried again for each purchase.
        const offer = chooseOffer(await queryProducts([productId]), productId);
        if (!offer) {
            throw new BillingError('refused', `the store does not sell ${productId}`);
        }
        onStoreSheetOpen?.();
        try {
            return await buyOffer(productId, offer);
        } catch (error) {
            if (error.code === PLAY_CODES.ITEM_ALREADY_OWNED) {
                return confirmOwnership(productId);
            }
            throw error;
        }
    };

    const subscribe = listener => {
        const subscription = store.onPurchasesChanged(() =>
            // If the check fails, the next one, on return to the foreground, delivers the change.
            platformStore.getStatus().then(listener, () => {}),
        );
        return () => subscription.remove();
    };

    return {
        getProducts: () => mapErrors(getProducts()),
        purchase: (productId, { onStoreSheetOpen } = {}) => mapErrors(purchase(productId, onStoreSheetOpen)),
        restore: ({ onStoreSheetOpen } = {}) => mapErrors(platformStore.restore(onStoreSheetOpen)),
        getStatus: () => mapErrors(platformStore.getStatus()),
        subscribe,
        getManageUrl: platformStore.getManageUrl,
    };
};
