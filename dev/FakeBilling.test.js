import { createFakeBilling } from './FakeBilling';

const YEARLY_STATUS = { active: true, productId: 'premium_yearly', expiresAt: '2027-10-14T06:00:00.000Z' };
const clock = { now: () => new Date('2026-10-14T06:00Z') };

jest.useFakeTimers();

const createBilling = (mode = 'ok') => createFakeBilling({ clock, initialState: { mode } });

const createSubscribedBilling = async () => {
    const billing = createBilling();
    await billing.purchase('premium_yearly');
    return billing;
};

const getTrialDayCounts = async billing =>
    (await billing.getProducts()).products.map(product => [product.period, product.trialDayCount]);

test('activates the purchased product for one period', async () => {
    expect(await createBilling().purchase('premium_yearly')).toEqual(YEARLY_STATUS);
});

test('offers a trial on the yearly product only', async () => {
    expect(await getTrialDayCounts(createBilling())).toEqual([
        ['year', 7],
        ['month', null],
    ]);
});

test('offers no trial after a purchase, even an expired one', async () => {
    const billing = await createSubscribedBilling();

    billing.expireSubscription();

    expect(await getTrialDayCounts(billing)).toEqual([
        ['year', null],
        ['month', null],
    ]);
});

test('restores nothing before a purchase', async () => {
    expect(await createBilling().restore()).toEqual({ active: false, productId: null, expiresAt: null });
});

test('stays inactive after a reinstall until restore', async () => {
    const billing = await createSubscribedBilling();

    billing.forgetPurchaseOnDevice();

    expect(await billing.getStatus()).toMatchObject({ active: false });
    expect(await billing.restore()).toEqual(YEARLY_STATUS);
});

test('resolves after 3 s in slow mode', async () => {
    const onResolved = jest.fn();
    createBilling('slow').getStatus().then(onResolved);

    await jest.advanceTimersByTimeAsync(2999);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolved).toHaveBeenCalled();
});

test.each(['getProducts', 'purchase', 'restore', 'getStatus'])('rejects %s in offline mode', async method => {
    await expect(createBilling('offline')[method]()).rejects.toMatchObject({ type: 'offline' });
});

test.each(['refused', 'cancelled'])('rejects a purchase in %s mode', async mode => {
    await expect(createBilling(mode).purchase('premium_yearly')).rejects.toMatchObject({ type: mode });
});

test('holds a call in unresponsive mode until the mode changes', async () => {
    const billing = createBilling('unresponsive');
    const onStoreSheetOpen = jest.fn();
    const purchase = billing.purchase('premium_yearly', { onStoreSheetOpen });

    await jest.advanceTimersByTimeAsync(60000);
    expect(onStoreSheetOpen).not.toHaveBeenCalled();
    billing.setMode('ok');
    expect(await purchase).toEqual(YEARLY_STATUS);
});

test('reports a purchase as pending in pending mode', async () => {
    expect(await createBilling('pending').purchase('premium_yearly')).toMatchObject({
        active: false,
        pending: true,
    });
});

test('notifies a listener when a pending purchase is approved', async () => {
    const billing = createBilling('pending');
    const listener = jest.fn();
    billing.subscribe(listener);
    await billing.purchase('premium_yearly');

    billing.approvePendingPurchase();

    expect(listener.mock.calls).toEqual([[YEARLY_STATUS]]);
});

test('continues from the state of another instance', async () => {
    const billing = await createSubscribedBilling();

    const reloadedBilling = createFakeBilling({ clock, initialState: billing.getState() });

    expect(await reloadedBilling.getStatus()).toEqual(YEARLY_STATUS);
});
