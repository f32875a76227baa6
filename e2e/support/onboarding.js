/** Goes from the welcome screen to Home as health staff, skipping the Profile prompt. */
const passOnboarding = async app => {
    await app.choose(/Sağlık personeli/);
    await app.press(/Katsayı bağımsızdır/, 'checkbox');
    await app.press('Devam');
    await app.press('Atla');
};

module.exports = { passOnboarding };
