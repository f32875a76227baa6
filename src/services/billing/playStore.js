import { PREMIUM_EXPIRY_FLAG, PRODUCT_IDS, PRODUCT_PERIODS } from '../../domain/billing';
import { estimatePlayExpiry } from './expiry';
import { queryWithRetry, toBillingError } from './storeErrors';
import { buildStatus } from './subscriptionStatus';

const APPLICATION_ID = 'app.katsayi';
const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
// { purchaseTime, trialDayCount } of the last trial that this install bought. Play does not report trials.
const TRIAL_KEY = 'billing.trial';

/** The parts of the billing service that are specific to Google Play. */
export const createPlayStore = ({ store, flagStorage, clock }) => {
    // The trial only refines the estimate, so a storage failure must not fail a purchase that was paid for.
    const readTrial = () =>
        flagStorage
            .getItem(TRIAL_KEY)
            .then(JSON.parse)
            .catch(() => null);
    const saveTrial = trial => flagStorage.setItem(TRIAL_KEY, JSON.stringify(trial)).catch(() => {});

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
            await saveTrial({ purchaseTime: purchases[0].purchaseTime, trialDayCount });
        }

        const trial = await readTrial();
        return buildStatus(purchases, ({ productId, purchaseTime }) =>
            estimatePlayExpiry({
                purchaseTime,
                period: PRODUCT_PERIODS[productId],
                trialDayCount: trial?.purchaseTime === purchaseTime ? trial.trialDayCount : 0,
                nowTime: clock.now().getTime(),
            }),
        );
    };

    const isCachedPremiumValid = async () => {
        const expiresAt = await flagStorage.getItem(PREMIUM_EXPIRY_FLAG);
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
        if (purchases.length === 0 && (await isCachedPremiumValid())) {
            await assertOnline();
        }
        return processPurchases(purchases);
    };

    // Play has no sign-in sheet: its purchase list is that of the phone's account.
    const restore = async () => {
        const status = await getStatus();
        if (!status.active && !status.pending) {
            await assertOnline();
        }
        return status;
    };

    return {
        processPurchases,
        getStatus,
        restore,
        getManageUrl: productId =>
            productId ? `${SUBSCRIPTIONS_URL}?sku=${productId}&package=${APPLICATION_ID}` : SUBSCRIPTIONS_URL,
    };
};
