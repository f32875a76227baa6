import { BillingError } from '../domain/billing';

const STORE_TIMEOUT_MS = 10000;

/**
 * Rejects with a BillingError of type 'timeout' if startCall neither settles nor opens the store's sheet in
 * STORE_TIMEOUT_MS. The call itself continues, so a late result is still saved.
 */
const callWithTimeout = startCall =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new BillingError('timeout', `no response in ${STORE_TIMEOUT_MS} ms`)),
            STORE_TIMEOUT_MS,
        );
        const stopTimer = () => clearTimeout(timer);
        startCall({ onStoreSheetOpen: stopTimer }).then(resolve, reject).finally(stopTimer);
    });

/**
 * Wraps a BillingService so that every status it reports goes to saveStatus(status) and
 * setIsPending(isPending). An error saves nothing.
 *
 * Responses can arrive out of order, so each status has a sequence number and one older than the last accepted is
 * dropped. A query is numbered when it starts; a purchase or a store event when it arrives.
 */
export const createSubscriptionClient = ({ billing, saveStatus, setIsPending }) => {
    let issuedNumber = 0;
    let acceptedNumber = 0;

    const issueNumber = () => {
        issuedNumber += 1;
        return issuedNumber;
    };

    const acceptStatus = async (status, sequenceNumber) => {
        if (sequenceNumber > acceptedNumber) {
            acceptedNumber = sequenceNumber;
            setIsPending(Boolean(status.pending));
            await saveStatus(status);
        }
    };

    // Background updates have no screen to report to. After a failure the stored status stays in force.
    const ignoreError = () => {};

    return {
        checkStatus: () => {
            const sequenceNumber = issueNumber();
            return billing
                .getStatus()
                .then(status => acceptStatus(status, sequenceNumber))
                .catch(ignoreError);
        },

        subscribe: () => billing.subscribe(status => acceptStatus(status, issueNumber()).catch(ignoreError)),

        getProducts: () =>
            callWithTimeout(async () => {
                const sequenceNumber = issueNumber();
                const { products, ...status } = await billing.getProducts();
                await acceptStatus(status, sequenceNumber).catch(ignoreError);
                return products;
            }),

        purchase: productId =>
            callWithTimeout(async callbacks => {
                const status = await billing.purchase(productId, callbacks);
                if (status.active) {
                    await acceptStatus(status, issueNumber());
                } else if (status.pending) {
                    // A pending purchase says nothing about an existing subscription, so the stored status stays.
                    acceptedNumber = issueNumber();
                    setIsPending(true);
                } else {
                    throw new BillingError(
                        'refused',
                        `purchase of ${productId} is neither active nor pending`,
                    );
                }
                return status;
            }),

        restore: () =>
            callWithTimeout(async callbacks => {
                const startNumber = issueNumber();
                const status = await billing.restore(callbacks);
                await acceptStatus(status, status.active ? issueNumber() : startNumber);
                return status;
            }),
    };
};
