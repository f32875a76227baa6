export const MONTHLY_PRODUCT_ID = 'premium_monthly';
export const YEARLY_PRODUCT_ID = 'premium_yearly';
export const PRODUCT_PERIODS = { [YEARLY_PRODUCT_ID]: 'year', [MONTHLY_PRODUCT_ID]: 'month' };
export const PRODUCT_IDS = Object.keys(PRODUCT_PERIODS);

// The flagStorage key of the cached expiry, an ISO string. It is absent while the stored status is inactive.
export const PREMIUM_EXPIRY_FLAG = 'premiumExpiresAt';

export const INACTIVE_STATUS = { active: false, productId: null, expiresAt: null };

/**
 * The error that every BillingService call rejects with. `type` is 'offline', 'cancelled' or 'refused'; the app's
 * subscription client adds 'timeout'.
 */
export class BillingError extends Error {
    constructor(type, detail = 'no detail') {
        super(`Billing call failed with type ${type}: ${detail}`);
        this.name = 'BillingError';
        this.type = type;
    }
}

/** Returns the milliseconds from the Date `now` until the stored subscription expires, or 0 without one. */
export const getRemainingPremiumMs = ({ premiumActive, premiumExpiresAt }, now) =>
    premiumActive ? Math.max(0, new Date(premiumExpiresAt) - now) : 0;
