import { choose, press } from './app';

/** Goes from the welcome screen to Home as health staff, skipping the Profile prompt. */
export const passOnboarding = async () => {
    await choose(/Sağlık personeli/);
    await press(/Katsayı bağımsızdır/, 'checkbox');
    await press('Devam');
    await press('Atla');
};
