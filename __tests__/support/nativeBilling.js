import { createMemoryFlagStorage } from '../../dev/standIns/memoryServices';
import { createBillingService } from '../../src/services/billing/billing.service';

const STORE_PRODUCTS = [
    {
        productId: 'premium_monthly',
        offers: [{ offerToken: 'monthly-base', displayPrice: '₺49,99', isPromotional: false }],
    },
    {
        productId: 'premium_yearly',
        offers: [
            { offerToken: 'yearly-base', displayPrice: '₺399,99', isPromotional: false },
            { offerToken: 'yearly-trial', displayPrice: '₺399,99', trialPeriod: 'P1W', isPromotional: true },
        ],
    },
];

/** Returns the real billing service at 2027-01-10T00:00Z, on a mock of specs/NativeBilling.js with no purchases. */
export const createBillingOnMockStore = () => {
    const changeHandlers = new Set();
    const store = {
        queryProducts: jest.fn(async () => STORE_PRODUCTS),
        queryPurchases: jest.fn(async () => []),
        purchase: jest.fn(),
        acknowledgePurchase: jest.fn(async () => {}),
        syncPurchases: jest.fn(async () => {}),
        onPurchasesChanged: handler => {
            changeHandlers.add(handler);
            return { remove: () => changeHandlers.delete(handler) };
        },
    };
    const flagStorage = createMemoryFlagStorage();
    const clock = { now: jest.fn(() => new Date('2027-01-10T00:00Z')) };
    return {
        store,
        flagStorage,
        clock,
        billing: createBillingService({ store, flagStorage, clock }),
        emitPurchasesChanged: () => Promise.all([...changeHandlers].map(handler => handler())),
    };
};
