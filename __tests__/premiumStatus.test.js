import { act, screen } from '@testing-library/react-native';
import { clearAppData, seedServices } from '../dev/seedServices';
import {
    advanceTime,
    launchApp,
    openApp,
    press,
    restartApp,
    returnToForeground,
    waitForIdle,
} from './support/app';
import { passOnboarding } from './support/onboarding';
import { buyPremium, openPaywallFromSettings } from './support/premium';
import { readRows } from './support/testDatabase';
import { createTestServices } from './support/testServices';

const ACTIVE = /Etkin/;
const FREE = /Ücretsiz sürüm/;
const YEARLY_EXPIRY = new Date('2027-10-14T09:00').toISOString();
const DAY_MS = 24 * 60 * 60 * 1000;

const getStatusRow = () => screen.getByRole('button', { name: /Katsayı Premium/ });

const createSeededServices = async (seedOptions = {}) => {
    const services = await createTestServices();
    await seedServices(services, seedOptions);
    return services;
};

const launchSettings = async services => {
    await launchApp(services);
    await press('Ayarlar');
};

const openSubscriberSettings = async mode => {
    const services = await createSeededServices({ isPremium: true });
    services.billing.setMode(mode);
    await launchSettings(services);
    return services;
};

describe('checks', () => {
    test('activates premium at launch when the store lists a purchase', async () => {
        const services = await createSeededServices();
        services.billing.recordPurchase('premium_yearly');

        await launchSettings(services);

        expect(getStatusRow()).toHaveTextContent(ACTIVE);
    });

    test('ends premium at launch when the store lists none', async () => {
        const services = await createSeededServices({ isPremium: true });
        services.billing.reset();

        await launchSettings(services);

        expect(getStatusRow()).toHaveTextContent(FREE);
    });

    test('shows Home while the store does not respond', async () => {
        const services = await createSeededServices();
        services.billing.setMode('unresponsive');

        await launchApp(services);

        expect(screen.getByRole('button', { name: 'Ayarlar' })).toBeOnTheScreen();
    });

    test('checks again on return to the foreground', async () => {
        const { billing } = await openApp();
        await press('Ayarlar');
        billing.recordPurchase('premium_yearly');

        await returnToForeground();

        expect(getStatusRow()).toHaveTextContent(ACTIVE);
    });

    test('trusts the stored expiry while offline', async () => {
        await openSubscriberSettings('offline');

        expect(getStatusRow()).toHaveTextContent(ACTIVE);
    });

    test.each(['offline', 'refused', 'cancelled'])('keeps premium when a restore fails as %s', async mode => {
        await openSubscriberSettings(mode);

        await press('Satın alımları geri yükle');

        expect(getStatusRow()).toHaveTextContent(ACTIVE);
    });

    test('keeps a purchase when the launch check answers after it', async () => {
        const services = await createSeededServices();
        const staleStatus = await services.billing.getStatus();
        let resolveCheck;
        jest.spyOn(services.billing, 'getStatus').mockReturnValueOnce(
            new Promise(resolve => {
                resolveCheck = resolve;
            }),
        );
        await launchApp(services);
        await openPaywallFromSettings();
        await buyPremium();

        resolveCheck(staleStatus);
        await waitForIdle();

        expect(getStatusRow()).toHaveTextContent(ACTIVE);
    });
});

describe('storage', () => {
    test('writes the expiry to Settings and to its cache', async () => {
        const { database, flagStorage } = await openApp();
        await openPaywallFromSettings();

        await buyPremium();

        expect(await readRows(database, 'settings')).toMatchObject([{ premiumExpiresAt: YEARLY_EXPIRY }]);
        expect(await flagStorage.getItem('premiumExpiresAt')).toBe(YEARLY_EXPIRY);
    });

    test('removes the cached expiry when the store ends the subscription', async () => {
        const { billing, flagStorage } = await openApp({ isPremium: true });

        await act(async () => billing.expireSubscription());
        await waitForIdle();

        expect(await flagStorage.getItem('premiumExpiresAt')).toBeNull();
    });

    test('activates a purchase even if the cache cannot be written', async () => {
        const { flagStorage } = await openApp();
        jest.spyOn(flagStorage, 'setItem').mockRejectedValue(new Error('storage is full'));
        await openPaywallFromSettings();

        await buyPremium();

        expect(getStatusRow()).toHaveTextContent(ACTIVE);
    });
});

describe('expiry', () => {
    test('locks premium at the stored expiry while the app stays open offline', async () => {
        const { clock } = await openSubscriberSettings('offline');
        clock.setNow('2027-10-14T08:59');
        await returnToForeground();
        expect(getStatusRow()).toHaveTextContent(ACTIVE);

        clock.setNow('2027-10-14T09:00');
        await advanceTime(60000);

        expect(getStatusRow()).toHaveTextContent(FREE);
    });

    test('locks premium on return to the foreground after the expiry, offline', async () => {
        const { clock } = await openSubscriberSettings('offline');
        clock.setNow('2027-10-15T09:00');

        await returnToForeground();

        expect(getStatusRow()).toHaveTextContent(FREE);
    });

    test('waits for an expiry beyond the 32-bit timer limit without firing early', async () => {
        const { billing } = await openSubscriberSettings('ok');
        const getStatus = jest.spyOn(billing, 'getStatus');

        await advanceTime(24 * DAY_MS);

        expect(getStatus).not.toHaveBeenCalled();
    });

    test('stays active when the store has renewed by the stored expiry', async () => {
        const { billing, clock } = await openSubscriberSettings('ok');
        clock.setNow('2027-10-14T09:00');
        billing.recordPurchase('premium_yearly');

        await advanceTime(25 * DAY_MS);
        await waitForIdle();

        expect(getStatusRow()).toHaveTextContent(ACTIVE);
    });
});

test('activates premium with Restore after a reinstall', async () => {
    const services = await openApp();
    await openPaywallFromSettings();
    await buyPremium();
    await clearAppData(services);
    await restartApp(services);
    await passOnboarding();
    await press('Ayarlar');
    expect(getStatusRow()).toHaveTextContent(FREE);

    await press('Satın alımları geri yükle');

    expect(getStatusRow()).toHaveTextContent(ACTIVE);
    expect(screen.getByText('Premium geri yüklendi')).toBeOnTheScreen();
});
