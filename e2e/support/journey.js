const { expect } = require('@playwright/test');
const { passWelcome } = require('./onboarding');

const PROFESSION_NAMES = {
    teacher: /Öğretmen/,
    health: /Sağlık personeli/,
    police: /Polis/,
    admin: /İdari personel/,
};

const PROMPT_FIELD_LABELS = { fullName: 'Adı Soyadı', title: 'Unvanı', institution: 'Kurumu' };

const fillProfilePrompt = async (app, { serviceStartDate, ...textValues }) => {
    for (const [name, text] of Object.entries(textValues)) {
        await app.typeText(PROMPT_FIELD_LABELS[name], text);
    }
    if (serviceStartDate) {
        await app.pickDateTime('Göreve başlama tarihi', serviceStartDate);
    }
    await app.press('Kaydet ve başla');
};

/**
 * Opens a fresh install on `today` and goes through onboarding to Home. `profile` holds any of
 * { fullName, title, institution, serviceStartDate }; without it the Profile prompt is skipped.
 */
const startJourney = async (app, { profession, today, profile }) => {
    await app.openFreshInstall({ today });
    await passWelcome(app, PROFESSION_NAMES[profession]);
    await (profile ? fillProfilePrompt(app, profile) : app.press('Atla'));
    await expect(app.getButton('Ayarlar')).toBeVisible();
};

/** Returns the text that the app copied last, or undefined. */
const readCopiedText = app => app.runInPreview(({ services }) => services.clipboard.copiedTexts.at(-1));

module.exports = { readCopiedText, startJourney };
