import { createBillingOnMockStore } from '../../../__tests__/support/nativeBilling';
import { createNativeError, mockPlatform } from '../../../__tests__/support/nativeModules';
import { PREMIUM_EXPIRY_FLAG } from '../../domain/billing';

const PURCHASE = {
    productId: 'premium_yearly',
    isPending: false,
    purchaseTime: Date.parse('2027-01-08T10:00Z'),
    unacknowledgedToken: null,
};
const NEW_PURCHASE = { ...PURCHASE, unacknowledgedToken: 'token' };

let billing, store, flagStorage, clock;

mockPlatform('android');

beforeEach(() => {
    ({ billing, store, flagStorage, clock } = createBillingOnMockStore());
});

const buyYearlyPlan = (purchase = NEW_PURCHASE) => {
    store.purchase.mockResolvedValue({ isPending: purchase.isPending, purchases: [purchase] });
    return billing.purchase('premium_yearly');
};

describe('purchase', () => {
    test('buys the trial offer', async () => {
        await buyYearlyPlan();

        expect(store.purchase).toHaveBeenCalledWith('premium_yearly', 'yearly-trial');
    });

    test('acknowledges the purchase', async () => {
        await buyYearlyPlan();

        expect(store.acknowledgePurchase.mock.calls).toEqual([['token']]);
    });

    test('activates although the acknowledgement fails', async () => {
        store.acknowledgePurchase.mockRejectedValue(createNativeError('12'));

        expect((await buyYearlyPlan()).active).toBe(true);
    });

    test('activates although the trial cannot be stored', async () => {
        flagStorage.setItem = jest.fn().mockRejectedValue(new Error('disk full'));

        expect((await buyYearlyPlan()).active).toBe(true);
    });

    test('grants nothing for a pending payment', async () => {
        expect(await buyYearlyPlan({ ...NEW_PURCHASE, isPending: true })).toMatchObject({
            active: false,
            pending: true,
        });
    });

    test('does not acknowledge a pending payment', async () => {
        await buyYearlyPlan({ ...NEW_PURCHASE, isPending: true });

        expect(store.acknowledgePurchase).not.toHaveBeenCalled();
    });

    test('succeeds when the plan is already owned and active', async () => {
        store.purchase.mockRejectedValue(createNativeError('7'));
        store.queryPurchases.mockResolvedValue([PURCHASE]);

        expect((await billing.purchase('premium_yearly')).active).toBe(true);
    });

    test('is refused when the plan is already owned but not listed', async () => {
        store.purchase.mockRejectedValue(createNativeError('7'));

        await expect(billing.purchase('premium_yearly')).rejects.toMatchObject({ type: 'refused' });
    });
});

describe('getStatus', () => {
    test('acknowledges a purchase that was left unacknowledged', async () => {
        store.queryPurchases.mockResolvedValue([NEW_PURCHASE]);

        await billing.getStatus();

        expect(store.acknowledgePurchase.mock.calls).toEqual([['token']]);
    });

    test('remembers the trial that this install bought', async () => {
        await buyYearlyPlan();
        store.queryPurchases.mockResolvedValue([PURCHASE]);

        expect((await billing.getStatus()).expiresAt).toBe('2027-01-18T10:00:00.000Z');
    });

    test('does not apply that trial to a later purchase', async () => {
        await buyYearlyPlan();
        store.queryPurchases.mockResolvedValue([
            { ...PURCHASE, purchaseTime: Date.parse('2027-01-09T10:00Z') },
        ]);

        expect((await billing.getStatus()).expiresAt).toBe('2027-02-14T00:00:00.000Z');
    });

    test('succeeds after one disconnection', async () => {
        store.queryPurchases.mockRejectedValueOnce(createNativeError('-1')).mockResolvedValue([PURCHASE]);

        expect((await billing.getStatus()).active).toBe(true);
    });

    test('ends premium when Play is reachable and lists nothing', async () => {
        await flagStorage.setItem(PREMIUM_EXPIRY_FLAG, '2027-01-18T10:00:00.000Z');

        expect((await billing.getStatus()).active).toBe(false);
    });

    test('rejects with offline when Play lists nothing but is unreachable', async () => {
        await flagStorage.setItem(PREMIUM_EXPIRY_FLAG, '2027-01-18T10:00:00.000Z');
        store.queryProducts.mockRejectedValue(createNativeError('12'));

        await expect(billing.getStatus()).rejects.toMatchObject({ type: 'offline' });
    });

    test('accepts an empty list offline once the cached expiry has passed', async () => {
        await flagStorage.setItem(PREMIUM_EXPIRY_FLAG, '2027-01-18T10:00:00.000Z');
        store.queryProducts.mockRejectedValue(createNativeError('12'));
        clock.now.mockReturnValue(new Date('2027-01-18T10:00Z'));

        expect((await billing.getStatus()).active).toBe(false);
    });
});

test('restores without a store sheet', async () => {
    const onStoreSheetOpen = jest.fn();
    store.queryPurchases.mockResolvedValue([PURCHASE]);

    expect((await billing.restore({ onStoreSheetOpen })).active).toBe(true);
    expect(onStoreSheetOpen).not.toHaveBeenCalled();
});

test('rejects a restore with offline when Play lists nothing but is unreachable', async () => {
    store.queryProducts.mockRejectedValue(createNativeError('12'));

    await expect(billing.restore()).rejects.toMatchObject({ type: 'offline' });
});

test('links to the subscription in Play', () => {
    expect(billing.getManageUrl('premium_yearly')).toBe(
        'https://play.google.com/store/account/subscriptions?sku=premium_yearly&package=app.katsayi',
    );
});
