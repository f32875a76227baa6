import { screen } from '@testing-library/react-native';
import { press } from './app';

/** Returns the Paywall's heading, or null while the Paywall is not the top screen. */
export const queryPaywall = () => screen.queryByRole('heading', { name: 'Katsayı Premium' });

/** Presses Buy on the open Paywall, with or without a trial offer. */
export const buyPremium = () => press(/^(Ücretsiz denemeyi başlat|Premium’a geç)$/);

export const closePaywall = () => press('Kapat');

/** Opens the Paywall from Home, through Settings. */
export const openPaywallFromSettings = async () => {
    await press('Ayarlar');
    await press(/Katsayı Premium/);
};
