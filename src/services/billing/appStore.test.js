import { createBillingOnMockStore } from '../../../__tests__/support/nativeBilling';
import { createNativeError, mockPlatform } from '../../../__tests__/support/nativeModules';

const TRANSACTION = {
    productId: 'premium_yearly',
    isPending: false,
    purchaseTime: Date.parse('2026-06-01T10:00Z'),
    expirationTime: Date.parse('2027-06-01T10:00Z'),
};
const ACTIVE_STATUS = { active: true, productId: 'premium_yearly', expiresAt: '2027-06-01T10:00:00.000Z' };

let billing, store;

mockPlatform('ios');

beforeEach(() => {
    ({ billing, store } = createBillingOnMockStore());
});

test('activates a purchase until its expiration date', async () => {
    store.purchase.mockResolvedValue({ isPending: false, purchases: [TRANSACTION] });

    expect(await billing.purchase('premium_yearly')).toEqual(ACTIVE_STATUS);
});

test('reports a purchase that awaits approval as pending', async () => {
    store.purchase.mockResolvedValue({ isPending: true, purchases: [] });

    expect(await billing.purchase('premium_yearly')).toMatchObject({ active: false, pending: true });
});

test('reports the entitlement that lasts longest', async () => {
    const monthly = {
        ...TRANSACTION,
        productId: 'premium_monthly',
        expirationTime: Date.parse('2027-02-01T10:00Z'),
    };
    store.queryPurchases.mockResolvedValue([monthly, TRANSACTION]);

    expect(await billing.getStatus()).toEqual(ACTIVE_STATUS);
});

test('checks the status without asking the user to sign in', async () => {
    await billing.getStatus();

    expect(store.syncPurchases).not.toHaveBeenCalled();
});

test('restores the purchase that the sign-in brings', async () => {
    store.syncPurchases.mockImplementation(async () => store.queryPurchases.mockResolvedValue([TRANSACTION]));

    expect(await billing.restore()).toEqual(ACTIVE_STATUS);
});

test('calls onStoreSheetOpen for the sign-in', async () => {
    const onStoreSheetOpen = jest.fn();

    await billing.restore({ onStoreSheetOpen });

    expect(onStoreSheetOpen).toHaveBeenCalledTimes(1);
});

test('restores an entitlement on the phone although the sign-in fails', async () => {
    store.syncPurchases.mockRejectedValue(createNativeError('userCancelled'));
    store.queryPurchases.mockResolvedValue([TRANSACTION]);

    expect(await billing.restore()).toEqual(ACTIVE_STATUS);
});

test('rejects a failed sign-in when the phone has no entitlement', async () => {
    store.syncPurchases.mockRejectedValue(createNativeError('networkError'));

    await expect(billing.restore()).rejects.toMatchObject({ type: 'offline' });
});

test('links to the App Store subscriptions page', () => {
    expect(billing.getManageUrl('premium_yearly')).toBe('https://apps.apple.com/account/subscriptions');
});
