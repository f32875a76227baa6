export const MONTHLY_PRODUCT_ID = 'premium_monthly';
export const YEARLY_PRODUCT_ID = 'premium_yearly';

export const INACTIVE_STATUS = { active: false, productId: null, expiresAt: null };

/** The error that every BillingService call rejects with. `type` is 'offline', 'cancelled' or 'refused'. */
export class BillingError extends Error {
    constructor(type, detail = 'no detail') {
        super(`Billing call failed with type ${type}: ${detail}`);
        this.name = 'BillingError';
        this.type = type;
    }
}
