import { screen } from '@testing-library/react-native';
import { press, waitForIdle } from './app';

/**
 * Returns the Paywall's heading, or null while the Paywall is not the top screen. On Android the hidden
 * navigation header holds a second one.
 */
export const queryPaywall = () => screen.queryAllByRole('heading', { name: 'Katsayı Premium' })[0] ?? null;

/** Presses Buy on the open Paywall, with or without a trial offer, and waits for the action that follows it. */
export const buyPremium = async () => {
    await press(/^(Ücretsiz denemeyi başlat|Premium’a geç)$/);
    await waitForIdle();
};

export const closePaywall = () => press('Kapat');

/** Opens the Paywall from Home, through Settings. */
export const openPaywallFromSettings = async () => {
    await press('Ayarlar');
    await press(/Katsayı Premium/);
};
