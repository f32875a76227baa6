import { estimatePlayExpiry } from './expiry';
import { PRODUCT_IDS, PRODUCT_PERIODS } from './offers';
import { queryWithRetry, toBillingError } from './storeErrors';
import { buildStatus } from './subscriptionStatus';

const APPLICATION_ID = 'app.katsayi';
const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
// { purchaseTime, trialDayCount } of the last trial that this install bought. Play does not report trials.
const TRIAL_KEY = 'billing.trial';
// The expiresAt of the last status.
const EXPIRY_KEY = 'billing.expiresAt';

/** The parts of the billing service that are specific to Google Play. */
export const createPlayStore = ({ store, flagStorage, clock }) => {
    // The flags only refine the estimate, so a storage failure must not fail a purchase that was paid for.
    const readFlag = key =>
        flagStorage
            .getItem(key)
            .then(JSON.parse)
            .catch(() => null);
    const writeFlag = (key, value) => flagStorage.setItem(key, JSON.stringify(value)).catch(() => {});

    // Google refunds a purchase that is not acknowledged within three days. A failure is retried by the next check.
    const acknowledgePurchases = purchases =>
        purchases
            .filter(({ isPending, unacknowledgedToken }) => !isPending && unacknowledgedToken)
            .forEach(({ unacknowledgedToken }) =>
                queryWithRetry(() => store.acknowledgePurchase(unacknowledgedToken)).catch(() => {}),
            );

    /** `purchasedOffer` is the offer that has just been bought, if any. */
    const processPurchases = async (purchases, purchasedOffer) => {
        acknowledgePurchases(purchases);
        if (purchasedOffer?.trialDayCount && purchases.length > 0) {
            const { trialDayCount } = purchasedOffer;
            await writeFlag(TRIAL_KEY, { purchaseTime: purchases[0].purchaseTime, trialDayCount });
        }

        const trial = await readFlag(TRIAL_KEY);
        const status = buildStatus(purchases, ({ productId, purchaseTime }) =>
            estimatePlayExpiry({
                purchaseTime,
                period: PRODUCT_PERIODS[productId],
                trialDayCount: trial?.purchaseTime === purchaseTime ? trial.trialDayCount : 0,
                nowTime: clock.now().getTime(),
            }),
        );
        await writeFlag(EXPIRY_KEY, status.expiresAt);
        return status;
    };

    const isLastStatusValid = async () => {
        const expiresAt = await readFlag(EXPIRY_KEY);
        return expiresAt !== null && clock.now() < new Date(expiresAt);
    };

    const assertOnline = async () => {
        try {
            await queryWithRetry(() => store.queryProducts(PRODUCT_IDS));
        } catch (error) {
            if (toBillingError(error).type === 'offline') {
                throw error;
            }
        }
    };

    const getStatus = async () => {
        const purchases = await queryWithRetry(() => store.queryPurchases());
        // Play answers from a cache that can lose entries offline, so an empty list ends premium only when online.
        if (purchases.length === 0 && (await isLastStatusValid())) {
            await assertOnline();
        }
        return processPurchases(purchases);
    };

    return {
        processPurchases,
        getStatus,
        // Play has no sign-in sheet: its purchase list is that of the phone's account.
        restore: () => getStatus(),
        getManageUrl: productId =>
            productId ? `${SUBSCRIPTIONS_URL}?sku=${productId}&package=${APPLICATION_ID}` : SUBSCRIPTIONS_URL,
    };
};
