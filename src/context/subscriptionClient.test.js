import { BillingError, INACTIVE_STATUS } from '../domain/billing';
import { createSubscriptionClient } from './subscriptionClient';

const ACTIVE_STATUS = { active: true, productId: 'premium_yearly', expiresAt: '2027-10-14T06:00:00.000Z' };

jest.useFakeTimers();

/** Returns a client whose store calls stay open in `calls` until the test settles them. */
const createClient = () => {
    const calls = [];
    const savedStatuses = [];
    const startCall = callbacks =>
        new Promise((resolve, reject) => calls.push({ resolve, reject, ...callbacks }));
    const billing = {
        getStatus: startCall,
        getProducts: startCall,
        restore: startCall,
        purchase: (_productId, callbacks) => startCall(callbacks),
        subscribe: jest.fn(),
    };
    const client = createSubscriptionClient({
        billing,
        saveStatus: async status => savedStatuses.push(status),
        setIsPending: () => {},
    });
    return { client, billing, calls, savedStatuses };
};

const resolveCall = async (call, status) => {
    call.resolve(status);
    await jest.advanceTimersByTimeAsync(0);
};

describe('responses out of order', () => {
    test.each(['checkStatus', 'getProducts', 'restore'])(
        'drops the result of %s if a purchase completed after it started',
        async method => {
            const { client, calls, savedStatuses } = createClient();
            client.purchase('premium_yearly');
            client[method]();

            await resolveCall(calls[0], ACTIVE_STATUS);
            await resolveCall(calls[1], INACTIVE_STATUS);

            expect(savedStatuses).toEqual([ACTIVE_STATUS]);
        },
    );

    test.each(['purchase', 'restore'])('saves a %s that completes after a later check', async method => {
        const { client, calls, savedStatuses } = createClient();
        client[method]();
        client.checkStatus();

        await resolveCall(calls[1], INACTIVE_STATUS);
        await resolveCall(calls[0], ACTIVE_STATUS);

        expect(savedStatuses).toEqual([INACTIVE_STATUS, ACTIVE_STATUS]);
    });

    test('drops a check that started before a store event', async () => {
        const { client, billing, calls, savedStatuses } = createClient();
        client.subscribe();
        client.checkStatus();
        const [[emitStatus]] = billing.subscribe.mock.calls;

        emitStatus(ACTIVE_STATUS);
        await resolveCall(calls[0], INACTIVE_STATUS);

        expect(savedStatuses).toEqual([ACTIVE_STATUS]);
    });
});

describe('timeout', () => {
    test('rejects a purchase after exactly 10 s without a response', async () => {
        const onError = jest.fn();
        createClient().client.purchase('premium_yearly').catch(onError);

        await jest.advanceTimersByTimeAsync(9999);
        expect(onError).not.toHaveBeenCalled();
        await jest.advanceTimersByTimeAsync(1);
        expect(onError).toHaveBeenCalledWith(expect.objectContaining({ type: 'timeout' }));
    });

    test.each(['purchase', 'restore'])('does not count the time in the store sheet of a %s', async method => {
        const { client, calls } = createClient();
        const request = client[method]();

        calls[0].onStoreSheetOpen();
        await jest.advanceTimersByTimeAsync(120000);
        await resolveCall(calls[0], ACTIVE_STATUS);

        expect(await request).toEqual(ACTIVE_STATUS);
    });

    test('saves a purchase that succeeds after the timeout', async () => {
        const { client, calls, savedStatuses } = createClient();
        client.purchase('premium_yearly').catch(() => {});
        await jest.advanceTimersByTimeAsync(10000);

        await resolveCall(calls[0], ACTIVE_STATUS);

        expect(savedStatuses).toEqual([ACTIVE_STATUS]);
    });
});

test.each(['offline', 'refused', 'cancelled'])('saves nothing when a check fails as %s', async type => {
    const { client, calls, savedStatuses } = createClient();
    const check = client.checkStatus();

    calls[0].reject(new BillingError(type));
    await check;

    expect(savedStatuses).toEqual([]);
});

test('saves nothing for a pending purchase', async () => {
    const { client, calls, savedStatuses } = createClient();
    client.purchase('premium_yearly');

    await resolveCall(calls[0], { ...INACTIVE_STATUS, pending: true });

    expect(savedStatuses).toEqual([]);
});

test('refuses a purchase that is neither active nor pending', async () => {
    const { client, calls } = createClient();
    const purchase = client.purchase('premium_yearly');

    calls[0].resolve(INACTIVE_STATUS);

    await expect(purchase).rejects.toMatchObject({ type: 'refused' });
});
