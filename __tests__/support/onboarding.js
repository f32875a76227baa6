import { choose, press } from './app';

/** Goes from the welcome screen to the Profile prompt. */
export const passWelcome = async (professionName = 'Sağlık personeli') => {
    await choose(professionName);
    await press(/Katsayı bağımsızdır/, 'checkbox');
    await press('Devam');
};

/** Goes from the welcome screen to Home, skipping the Profile prompt. */
export const passOnboarding = async professionName => {
    await passWelcome(professionName);
    await press('Atla');
};
