import { addMonths } from 'date-fns/addMonths';
import { BillingError, INACTIVE_STATUS, MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from '../src/domain/billing';

export const BILLING_MODES = ['ok', 'slow', 'offline', 'refused', 'cancelled', 'pending', 'unresponsive'];

const SLOW_DELAY_MS = 3000;
const TRIAL_DAY_COUNT = 7;
const INITIAL_STATE = { mode: 'ok', purchase: null, pendingProductId: null, isPurchaseOnDevice: false };

const buildProducts = isTrialAvailable => [
    {
        productId: YEARLY_PRODUCT_ID,
        period: 'year',
        displayPrice: '₺399,99',
        trialDayCount: isTrialAvailable ? TRIAL_DAY_COUNT : null,
    },
    { productId: MONTHLY_PRODUCT_ID, period: 'month', displayPrice: '₺49,99', trialDayCount: null },
];

/**
 * A BillingService that keeps the store account's purchase in memory. A purchase lasts one period and never renews.
 *
 * Modes other than ok:
 * - slow: every call resolves after 3 s.
 * - offline: every call rejects.
 * - unresponsive: every call waits until the mode changes, and then follows the new mode.
 * - refused, cancelled: purchase and restore reject with that type.
 * - pending: a purchase waits for approvePendingPurchase.
 */
export const createFakeBilling = ({ clock, initialState, onStateChange }) => {
    let state = { ...INITIAL_STATE, ...initialState };
    const listeners = new Set();
    const blockedCalls = [];

    const updateState = changes => {
        state = { ...state, ...changes };
        onStateChange?.(state);
        if (state.mode !== 'unresponsive') {
            blockedCalls.splice(0).forEach(resumeCall => resumeCall());
        }
    };

    const readStatus = () => {
        const { purchase, pendingProductId, isPurchaseOnDevice } = state;
        if (isPurchaseOnDevice && purchase && clock.now() < new Date(purchase.expiresAt)) {
            return { active: true, ...purchase };
        }
        return pendingProductId ? { ...INACTIVE_STATUS, pending: true } : INACTIVE_STATUS;
    };

    const notifyListeners = () => listeners.forEach(listener => listener(readStatus()));

    const contactStore = async () => {
        if (state.mode === 'unresponsive') {
            await new Promise(resolve => blockedCalls.push(resolve));
        }
        if (state.mode === 'slow') {
            await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
        }
        if (state.mode === 'offline') {
            throw new BillingError('offline', 'FakeBilling mode is offline');
        }
    };

    const openStoreSheet = async ({ onStoreSheetOpen } = {}) => {
        await contactStore();
        onStoreSheetOpen?.();
        if (state.mode === 'refused' || state.mode === 'cancelled') {
            throw new BillingError(state.mode, `FakeBilling mode is ${state.mode}`);
        }
    };

    const recordPurchase = productId => {
        const expiresAt = addMonths(clock.now(), productId === YEARLY_PRODUCT_ID ? 12 : 1).toISOString();
        updateState({ purchase: { productId, expiresAt }, pendingProductId: null, isPurchaseOnDevice: true });
        return readStatus();
    };

    return {
        getProducts: async () => {
            await contactStore();
            return { ...readStatus(), products: buildProducts(state.purchase === null) };
        },
        purchase: async (productId, callbacks) => {
            await openStoreSheet(callbacks);
            if (state.mode === 'pending') {
                updateState({ pendingProductId: productId });
                return readStatus();
            }
            return recordPurchase(productId);
        },
        restore: async callbacks => {
            await openStoreSheet(callbacks);
            updateState({ isPurchaseOnDevice: true });
            return readStatus();
        },
        getStatus: async () => {
            await contactStore();
            return readStatus();
        },
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        getManageUrl: () => 'https://play.google.com/store/account/subscriptions',

        // Controls for the dev panel and the tests.
        getState: () => state,
        setMode: mode => updateState({ mode }),
        recordPurchase,
        reset: () => updateState(INITIAL_STATE),
        forgetPurchaseOnDevice: () => updateState({ isPurchaseOnDevice: false }),
        approvePendingPurchase: () => {
            if (state.pendingProductId) {
                recordPurchase(state.pendingProductId);
                notifyListeners();
            }
        },
        declinePendingPurchase: () => {
            updateState({ pendingProductId: null });
            notifyListeners();
        },
        expireSubscription: () => {
            updateState({
                purchase: state.purchase && { ...state.purchase, expiresAt: clock.now().toISOString() },
            });
            notifyListeners();
        },
    };
};
