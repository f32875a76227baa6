const { expect } = require('@playwright/test');

const BUY_BUTTON_NAME = /^(Ücretsiz denemeyi başlat|Premium’a geç)$/;

/** Locates the Paywall's heading, which is visible while the Paywall is the top screen. */
const getPaywall = app => app.getControl('heading', 'Katsayı Premium');

/** Presses Buy on the open Paywall, with or without a trial offer, and waits for the Paywall to close. */
const buyPremium = async app => {
    await app.press(BUY_BUTTON_NAME);
    await expect(getPaywall(app)).toBeHidden();
};

/** Opens the Paywall from Home, through Settings. */
const openPaywallFromSettings = async app => {
    await app.press('Ayarlar');
    await app.press(/^Katsayı Premium/);
};

const setBillingMode = (app, mode) =>
    app.runInPreview(({ services }, billingMode) => services.billing.setMode(billingMode), mode);

module.exports = { buyPremium, getPaywall, openPaywallFromSettings, setBillingMode };
