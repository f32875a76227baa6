import { createBillingOnMockStore } from '../../../__tests__/support/nativeBilling';
import { createNativeError, mockPlatform } from '../../../__tests__/support/nativeModules';

const PURCHASE = {
    productId: 'premium_monthly',
    isPending: false,
    purchaseTime: Date.parse('2026-12-20T10:00Z'),
};

describe.each(['android', 'ios'])('on %s', platform => {
    mockPlatform(platform);

    test('lists the plans with the store prices, the yearly one first', async () => {
        const { billing } = createBillingOnMockStore();

        expect(await billing.getProducts()).toEqual({
            active: false,
            productId: null,
            expiresAt: null,
            products: [
                { productId: 'premium_yearly', period: 'year', displayPrice: '₺399,99', trialDayCount: 7 },
                {
                    productId: 'premium_monthly',
                    period: 'month',
                    displayPrice: '₺49,99',
                    trialDayCount: null,
                },
            ],
        });
    });

    test('rejects with refused when the store sells no plan', async () => {
        const { billing, store } = createBillingOnMockStore();
        store.queryProducts.mockResolvedValue([]);

        await expect(billing.getProducts()).rejects.toMatchObject({ type: 'refused' });
    });

    test('ignores the purchase of an unknown product', async () => {
        const { billing, store } = createBillingOnMockStore();
        store.queryPurchases.mockResolvedValue([{ ...PURCHASE, productId: 'other' }]);

        expect(await billing.getStatus()).toEqual({ active: false, productId: null, expiresAt: null });
    });

    test('calls onStoreSheetOpen before the payment sheet opens', async () => {
        const { billing, store } = createBillingOnMockStore();
        const onStoreSheetOpen = jest.fn();
        store.purchase.mockResolvedValue({ isPending: false, purchases: [PURCHASE] });

        await billing.purchase('premium_monthly', { onStoreSheetOpen });

        expect(onStoreSheetOpen.mock.invocationCallOrder[0]).toBeLessThan(
            store.purchase.mock.invocationCallOrder[0],
        );
    });

    test('does not call onStoreSheetOpen when the product query fails', async () => {
        const { billing, store } = createBillingOnMockStore();
        const onStoreSheetOpen = jest.fn();
        store.queryProducts.mockRejectedValue(createNativeError(platform === 'ios' ? 'networkError' : '12'));

        await expect(billing.purchase('premium_monthly', { onStoreSheetOpen })).rejects.toMatchObject({
            type: 'offline',
        });
        expect(onStoreSheetOpen).not.toHaveBeenCalled();
    });

    test('rejects with cancelled when the user closes the payment sheet', async () => {
        const { billing, store } = createBillingOnMockStore();
        store.purchase.mockRejectedValue(createNativeError(platform === 'ios' ? 'userCancelled' : '1'));

        await expect(billing.purchase('premium_monthly')).rejects.toMatchObject({ type: 'cancelled' });
    });

    test('rejects with refused when a completed sheet leaves no purchase', async () => {
        const { billing, store } = createBillingOnMockStore();
        store.purchase.mockResolvedValue({ isPending: false, purchases: [] });

        await expect(billing.purchase('premium_monthly')).rejects.toMatchObject({ type: 'refused' });
    });

    test('resolves a restore without a purchase as inactive', async () => {
        const { billing } = createBillingOnMockStore();

        expect(await billing.restore()).toEqual({ active: false, productId: null, expiresAt: null });
    });

    test('sends the new status to a subscriber', async () => {
        const { billing, store, emitPurchasesChanged } = createBillingOnMockStore();
        const listener = jest.fn();
        billing.subscribe(listener);
        store.queryPurchases.mockResolvedValue([PURCHASE]);

        await emitPurchasesChanged();

        expect(listener.mock.calls).toMatchObject([[{ active: true, productId: 'premium_monthly' }]]);
    });

    test('sends nothing when the check after a change fails', async () => {
        const { billing, store, emitPurchasesChanged } = createBillingOnMockStore();
        const listener = jest.fn();
        billing.subscribe(listener);
        store.queryPurchases.mockRejectedValue(createNativeError('12'));

        await emitPurchasesChanged();

        expect(listener).not.toHaveBeenCalled();
    });

    test('sends nothing after unsubscribing', async () => {
        const { billing, emitPurchasesChanged } = createBillingOnMockStore();
        const listener = jest.fn();
        const unsubscribe = billing.subscribe(listener);

        unsubscribe();
        await emitPurchasesChanged();

        expect(listener).not.toHaveBeenCalled();
    });
});
