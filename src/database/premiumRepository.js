import { PREMIUM_EXPIRY_FLAG } from '../domain/billing';
import { getSettings, updateSettings } from './settingsRepository';

/** Returns the stored status in the shape that BillingService uses. */
export const getPremiumStatus = async database => {
    const { premiumActive, premiumProductId, premiumExpiresAt } = await getSettings(database);
    return { active: premiumActive, productId: premiumProductId, expiresAt: premiumExpiresAt };
};

/** The only writer of the status: it updates Settings, the source of truth, and then the cached expiry. */
export const savePremiumStatus = async ({ database, flagStorage }, { active, productId, expiresAt }) => {
    await updateSettings(database, {
        premiumActive: active,
        premiumProductId: productId,
        premiumExpiresAt: expiresAt,
    });
    const cacheWrite = active
        ? flagStorage.setItem(PREMIUM_EXPIRY_FLAG, expiresAt)
        : flagStorage.removeItem(PREMIUM_EXPIRY_FLAG);
    // A failed cache write must not fail a purchase; the next status check repeats it.
    await cacheWrite.catch(() => {});
};
