import { INACTIVE_STATUS, PRODUCT_IDS } from '../../domain/billing';

export const PENDING_STATUS = { ...INACTIVE_STATUS, pending: true };

/** Builds the status from the store's purchases. getExpiryTime(purchase) returns milliseconds since the epoch. */
export const buildStatus = (purchases, getExpiryTime) => {
    const subscriptions = purchases.filter(({ productId }) => PRODUCT_IDS.includes(productId));
    const [longest] = subscriptions
        .filter(({ isPending }) => !isPending)
        .map(purchase => ({ productId: purchase.productId, expiryTime: getExpiryTime(purchase) }))
        .sort((first, second) => second.expiryTime - first.expiryTime);

    if (longest) {
        return {
            active: true,
            productId: longest.productId,
            expiresAt: new Date(longest.expiryTime).toISOString(),
        };
    }
    return subscriptions.length > 0 ? PENDING_STATUS : INACTIVE_STATUS;
};
