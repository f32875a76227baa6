import { PREMIUM_EXPIRY_FLAG } from '../domain/billing';
import { buildSettingsUpdateCommand, getSettings } from './settingsRepository';

/** Returns the stored status in the shape that BillingService uses. */
export const getPremiumStatus = async database => {
    const { premiumActive, premiumProductId, premiumExpiresAt } = await getSettings(database);
    return { active: premiumActive, productId: premiumProductId, expiresAt: premiumExpiresAt };
};

export const buildPremiumStatusCommand = ({ active, productId, expiresAt }) =>
    buildSettingsUpdateCommand({
        premiumActive: active,
        premiumProductId: productId,
        premiumExpiresAt: expiresAt,
    });

/** Never rejects: a failed cache write must not fail a purchase, and the next status check repeats it. */
export const cachePremiumExpiry = (flagStorage, { active, expiresAt }) => {
    const cacheWrite = active
        ? flagStorage.setItem(PREMIUM_EXPIRY_FLAG, expiresAt)
        : flagStorage.removeItem(PREMIUM_EXPIRY_FLAG);
    return cacheWrite.catch(() => {});
};

/** Updates Settings, the source of truth, and then the cached expiry. */
export const savePremiumStatus = async ({ database, flagStorage }, status) => {
    await database.executeBatch([buildPremiumStatusCommand(status)]);
    await cachePremiumExpiry(flagStorage, status);
};
