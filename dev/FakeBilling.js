import { addMonths } from 'date-fns/addMonths';
import { BillingError, INACTIVE_STATUS, MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from '../src/domain/billing';

const SLOW_DELAY_MS = 3000;
const INITIAL_STATE = { mode: 'ok', purchase: null, isPurchaseOnDevice: false };

const PRODUCTS = [
    { productId: YEARLY_PRODUCT_ID, period: 'year', displayPrice: '₺399,99', trialDayCount: 7 },
    { productId: MONTHLY_PRODUCT_ID, period: 'month', displayPrice: '₺49,99', trialDayCount: null },
];

/** A BillingService that keeps the store account's purchase in memory. `mode` is ok, slow, offline or refused. */
export const createFakeBilling = ({ clock, initialState, onStateChange }) => {
    let state = { ...INITIAL_STATE, ...initialState };
    const listeners = new Set();

    const updateState = changes => {
        state = { ...state, ...changes };
        onStateChange?.(state);
    };

    const readStatus = () => {
        const isActive =
            state.isPurchaseOnDevice && state.purchase && clock.now() < new Date(state.purchase.expiresAt);
        return isActive ? { active: true, ...state.purchase } : INACTIVE_STATUS;
    };

    const contactStore = async () => {
        if (state.mode === 'slow') {
            await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
        }
        if (state.mode === 'offline') {
            throw new BillingError('offline');
        }
    };

    const recordPurchase = productId => {
        const expiresAt = addMonths(clock.now(), productId === YEARLY_PRODUCT_ID ? 12 : 1).toISOString();
        updateState({ purchase: { productId, expiresAt }, isPurchaseOnDevice: true });
        return readStatus();
    };

    return {
        getProducts: async () => {
            await contactStore();
            return { ...readStatus(), products: PRODUCTS };
        },
        purchase: async productId => {
            await contactStore();
            if (state.mode === 'refused') {
                throw new BillingError('refused');
            }
            return recordPurchase(productId);
        },
        restore: async () => {
            await contactStore();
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
        expireSubscription: () => {
            updateState({
                purchase: state.purchase && { ...state.purchase, expiresAt: clock.now().toISOString() },
            });
            listeners.forEach(listener => listener(readStatus()));
        },
    };
};
