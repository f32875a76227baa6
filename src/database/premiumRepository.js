import { getSettings, updateSettings } from './settingsRepository';

const EXPIRY_FLAG = 'premiumExpiresAt';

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
        ? flagStorage.setItem(EXPIRY_FLAG, expiresAt)
        : flagStorage.removeItem(EXPIRY_FLAG);
    // A failed cache write must not fail a purchase; the next status check repeats it.
    await cacheWrite.catch(() => {});
};
