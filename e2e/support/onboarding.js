/** Goes from the welcome screen to the Profile prompt. */
const passWelcome = async (app, professionName = /Sağlık personeli/) => {
    await app.choose(professionName);
    await app.press(/Katsayı bağımsızdır/, 'checkbox');
    await app.press('Devam');
};

/** Goes from the welcome screen to Home as health staff, skipping the Profile prompt. */
const passOnboarding = async app => {
    await passWelcome(app);
    await app.press('Atla');
};

module.exports = { passOnboarding, passWelcome };
