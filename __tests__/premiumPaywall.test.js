import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, choose, openApp, press, waitForIdle } from './support/app';
import { buyPremium, closePaywall, openPaywallFromSettings, queryPaywall } from './support/premium';
import { readRows } from './support/testDatabase';

const RESTORE = 'Satın alımları geri yükle';
const OFFLINE_MESSAGE = 'İnternet bağlantısı yok. Bağlanıp yeniden deneyin.';

/** Opens the Paywall with the store in `mode`, so the products load in that mode. */
const openPaywall = async (mode = 'ok') => {
    const services = await openApp();
    services.billing.setMode(mode);
    await openPaywallFromSettings();
    return services;
};

/** Loads the products, then presses Buy with the store in `mode`. */
const buyInMode = async mode => {
    const services = await openPaywall();
    services.billing.setMode(mode);
    await buyPremium();
    return services;
};

const readSettings = async ({ database }) => (await readRows(database, 'settings'))[0];

describe('plans', () => {
    test('shows both plans with the prices of the store', async () => {
        await openPaywall();

        expect(screen.getByRole('radio', { name: /Yıllık/, checked: true })).toHaveTextContent(
            /₺399,99 \/ yıl/,
        );
        expect(screen.getByRole('radio', { name: /Aylık/, checked: false })).toHaveTextContent(
            /₺49,99 \/ ay/,
        );
    });

    test('states the trial length, the later price, the renewal and how to cancel', async () => {
        await openPaywall();

        expect(screen.getByText('7 gün ücretsiz, sonra yılda ₺399,99')).toBeOnTheScreen();
        expect(screen.getByText(/^Otomatik yenilenir\..*deneme bitmeden.*iptal edin\.$/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Ücretsiz denemeyi başlat' })).toBeEnabled();
    });

    test('states the monthly terms without a trial when the monthly plan is selected', async () => {
        await openPaywall();

        await choose(/Aylık/);

        expect(screen.getByText('Ücret ayda ₺49,99')).toBeOnTheScreen();
        expect(screen.getByText(/^Otomatik yenilenir\..*iptal edebilirsiniz\.$/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Premium’a geç' })).toBeEnabled();
    });

    test('offers no trial to a former subscriber', async () => {
        const { billing } = await openPaywall();
        await buyPremium();
        await act(async () => billing.expireSubscription());
        await waitForIdle();

        await press(/Katsayı Premium/);

        expect(screen.getByText('₺399,99 / yıl')).toBeOnTheScreen();
        expect(screen.queryByText(/deneme/)).toBeNull();
    });

    test('disables Buy while the prices load', async () => {
        await openPaywall('slow');

        expect(screen.getByText('Fiyatlar yükleniyor')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Premium’a geç' })).toBeDisabled();
    });

    test('reports prices that have not loaded after 10 s', async () => {
        await openPaywall('unresponsive');

        await advanceTime(10000);

        expect(screen.getByText(/Mağazaya şu anda ulaşılamıyor/)).toBeOnTheScreen();
    });

    test('reports a store that returns no products', async () => {
        const { billing } = await openApp();
        jest.spyOn(billing, 'getProducts').mockResolvedValue({
            ...(await billing.getStatus()),
            products: [],
        });

        await openPaywallFromSettings();

        expect(screen.getByText('Fiyatlar yüklenemedi')).toBeOnTheScreen();
    });

    test('loads the prices on retry', async () => {
        const { billing } = await openPaywall('offline');
        billing.setMode('ok');

        await press('Yeniden dene');

        expect(screen.getByText('₺399,99 / yıl')).toBeOnTheScreen();
    });

    test('shows the prices and buys nothing when Buy is pressed before they have loaded', async () => {
        const { billing } = await openPaywall('offline');
        billing.setMode('ok');

        await buyPremium();

        expect(screen.getByText('₺399,99 / yıl')).toBeOnTheScreen();
        expect(billing.getState().purchase).toBeNull();
    });
});

describe('purchase', () => {
    test('stores the selected plan and closes', async () => {
        const services = await openPaywall();
        await choose(/Aylık/);

        await buyPremium();

        expect(queryPaywall()).toBeNull();
        expect(await readSettings(services)).toMatchObject({
            premiumActive: 1,
            premiumProductId: 'premium_monthly',
            premiumExpiresAt: new Date('2026-11-14T09:00').toISOString(),
        });
    });

    test('shows a busy button while the store works', async () => {
        await buyInMode('slow');

        expect(screen.getByRole('button', { name: 'Mağaza bekleniyor', busy: true })).toBeDisabled();
    });

    test('ignores Restore during a purchase', async () => {
        const { billing } = await buyInMode('slow');
        const restore = jest.spyOn(billing, 'restore');

        await press(RESTORE);

        expect(restore).not.toHaveBeenCalled();
    });

    test('reports a timeout after 10 s and allows another attempt', async () => {
        await buyInMode('unresponsive');

        await advanceTime(10000);

        expect(screen.getByText(/^Mağaza yanıt vermedi/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Ücretsiz denemeyi başlat' })).toBeEnabled();
    });

    test('shows the offline toast', async () => {
        await buyInMode('offline');

        expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    });

    test('shows the offline toast when no prices could load', async () => {
        await openPaywall('offline');

        await buyPremium();

        expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    });

    test('stays open with a message when the store refuses', async () => {
        await buyInMode('refused');

        expect(screen.getByRole('alert')).toHaveTextContent(/Mağaza satın almayı onaylamadı/);
        expect(queryPaywall()).toBeOnTheScreen();
    });

    test('stays open without a message when the user cancels', async () => {
        await buyInMode('cancelled');

        expect(screen.queryByText(/^Mağaza|^İnternet/)).toBeNull();
        expect(screen.getByRole('button', { name: 'Ücretsiz denemeyi başlat' })).toBeEnabled();
    });

    test('replaces Buy with a notice and grants nothing while a payment is pending', async () => {
        const services = await buyInMode('pending');

        expect(screen.getByText(/^Ödemeniz onay bekliyor\./)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Ücretsiz denemeyi başlat' })).toBeNull();
        expect(await readSettings(services)).toMatchObject({ premiumActive: 0 });
    });

    test('offers Buy again after a pending payment is declined', async () => {
        const { billing } = await buyInMode('pending');
        await press(RESTORE);

        await act(async () => billing.declinePendingPurchase());
        await waitForIdle();

        expect(screen.queryByText(/onay bekliyor/)).toBeNull();
        expect(screen.getByRole('button', { name: 'Ücretsiz denemeyi başlat' })).toBeEnabled();
    });

    test('completes a purchase after the Paywall is closed', async () => {
        const services = await buyInMode('slow');
        await closePaywall();

        await advanceTime(3000);

        expect(await readSettings(services)).toMatchObject({ premiumActive: 1 });
    });

    test('reports a purchase that could not be stored', async () => {
        const { database } = await openPaywall();
        jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('database or disk is full'));

        await buyPremium();

        expect(screen.getByRole('alert')).toHaveTextContent(/bu telefona kaydedilemedi/);
    });
});

describe('restore', () => {
    test('says so when the store account has no subscription', async () => {
        await openPaywall();

        await press(RESTORE);

        expect(screen.getByText('Bu mağaza hesabında etkin bir abonelik bulunamadı.')).toBeOnTheScreen();
    });

    test('reports a refusal', async () => {
        await openPaywall('refused');

        await press(RESTORE);

        expect(screen.getByRole('alert')).toHaveTextContent(/Mağaza isteği reddetti/);
    });
});

describe('with premium', () => {
    test('shows the subscription and no plan to buy', async () => {
        await openApp({ isPremium: true });

        await openPaywallFromSettings();

        expect(screen.getByRole('heading', { name: 'Premium etkin' })).toBeOnTheScreen();
        expect(screen.queryByRole('radio')).toBeNull();
    });

    test('opens the subscription page of the store', async () => {
        Linking.openURL.mockResolvedValueOnce();
        await openApp({ isPremium: true });
        await openPaywallFromSettings();

        await press('Aboneliği yönet');

        expect(Linking.openURL).toHaveBeenLastCalledWith(
            'https://play.google.com/store/account/subscriptions',
        );
    });
});

test.each([
    ['Koşullar', 'Ödeme ve yenileme'],
    ['Gizlilik', 'İnternet kullanımı'],
])('opens the %s page inside the app', async (linkName, heading) => {
    await openPaywall();

    await press(linkName);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
