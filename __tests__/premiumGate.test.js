// Saving a petition draft stands for any gated action, because each run is one countable write.
import { act, screen } from '@testing-library/react-native';
import {
    advanceTime,
    openApp,
    openTab,
    press,
    returnToForeground,
    typeText,
    waitForIdle,
} from './support/app';
import { buyPremium, closePaywall, queryPaywall } from './support/premium';

/** Presses Save Draft on a petition with a typed name. Returns the billing service and a counter of saves. */
const attemptDraftSave = async seedOptions => {
    const { billing, database } = await openApp(seedOptions);
    const executeBatch = jest.spyOn(database, 'executeBatch');
    await openTab('Dilekçe');
    await press(/^Yıllık izin,/);
    await typeText('Adı Soyadı', 'Elif Yılmaz');
    await press('Taslağı kaydet');

    const listSaves = () =>
        executeBatch.mock.calls.flat(2).filter(({ sql }) => sql.startsWith('INSERT INTO petition_drafts'));
    return { billing, listSaves };
};

const changeStore = async change => {
    await act(async () => change());
    await waitForIdle();
};

const buyInMode = (billing, mode) => {
    billing.setMode(mode);
    return buyPremium();
};

test('runs the action at once for a subscriber', async () => {
    const { listSaves } = await attemptDraftSave({ isPremium: true });

    expect(queryPaywall()).toBeNull();
    expect(listSaves()).toHaveLength(1);
});

test('opens the Paywall instead of running the action for a free user', async () => {
    const { listSaves } = await attemptDraftSave();

    expect(screen.getByRole('heading', { name: 'Dilekçenizi taslak olarak saklayın' })).toBeOnTheScreen();
    expect(listSaves()).toEqual([]);
});

test('leads the benefits with the one that the user tried', async () => {
    await openApp();
    await openTab('Takvim');

    await press(/Düzen uygula/);

    expect(screen.getAllByTestId('benefit')[0]).toHaveTextContent(/Vardiya düzenleri/);
});

test('keeps the input when the Paywall is closed', async () => {
    await attemptDraftSave();

    await closePaywall();

    expect(screen.getByDisplayValue('Elif Yılmaz')).toBeOnTheScreen();
});

describe('continues the action once', () => {
    test('after a purchase, with the input intact', async () => {
        const { listSaves } = await attemptDraftSave();

        await buyPremium();

        expect(queryPaywall()).toBeNull();
        expect(listSaves()).toHaveLength(1);
        expect(listSaves()[0].parameters.join()).toContain('Elif Yılmaz');
    });

    test('after a restore', async () => {
        const { billing, listSaves } = await attemptDraftSave();
        billing.recordPurchase('premium_yearly');
        billing.forgetPurchaseOnDevice();

        await press('Satın alımları geri yükle');

        expect(listSaves()).toHaveLength(1);
    });

    test('after a purchase that succeeds later than the timeout', async () => {
        const { billing, listSaves } = await attemptDraftSave();
        await buyInMode(billing, 'unresponsive');
        await advanceTime(15000);

        await changeStore(() => billing.setMode('ok'));

        expect(listSaves()).toHaveLength(1);
    });

    test('after a pending purchase is approved', async () => {
        const { billing, listSaves } = await attemptDraftSave();
        await buyInMode(billing, 'pending');

        await changeStore(billing.approvePendingPurchase);

        expect(listSaves()).toHaveLength(1);
    });

    test('when the store reports the same purchase several times', async () => {
        const { billing, listSaves } = await attemptDraftSave();
        await buyInMode(billing, 'unresponsive');
        await advanceTime(15000);
        await buyPremium();
        await returnToForeground();

        await changeStore(() => billing.setMode('ok'));

        expect(listSaves()).toHaveLength(1);
    });

    test('on return from the terms, if the purchase completed behind them', async () => {
        const { billing, listSaves } = await attemptDraftSave();
        await buyInMode(billing, 'pending');
        await press('Koşullar');
        await changeStore(billing.approvePendingPurchase);
        expect(listSaves()).toEqual([]);

        await press('Geri');

        expect(queryPaywall()).toBeNull();
        expect(listSaves()).toHaveLength(1);
    });
});

describe('drops the action after the user closed the Paywall', () => {
    test('when the purchase then succeeds', async () => {
        const { billing, listSaves } = await attemptDraftSave();
        await buyInMode(billing, 'unresponsive');
        await closePaywall();

        await changeStore(() => billing.setMode('ok'));

        expect(listSaves()).toEqual([]);
        expect(screen.getByDisplayValue('Elif Yılmaz')).toBeOnTheScreen();
    });

    test('when the user then buys for another feature', async () => {
        const { listSaves } = await attemptDraftSave();
        await closePaywall();

        await press('PDF');
        await buyPremium();

        expect(listSaves()).toEqual([]);
    });
});
