import { PRODUCT_IDS, PRODUCT_PERIODS } from '../../domain/billing';

const DAYS_PER_UNIT = { D: 1, W: 7, M: 30, Y: 365 };

/** Converts an ISO 8601 period, which can mix units as in 'P1W3D', to days. A month counts as 30 days. */
export const countPeriodDays = period =>
    [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
        (dayCount, [, count, unit]) => dayCount + Number(count) * DAYS_PER_UNIT[unit],
        0,
    );

/**
 * Returns { offerToken, displayPrice, trialDayCount } for a product in storeProducts, or null if it is not on sale.
 * The stores list only offers that the user is eligible for, so a free trial wins over the base plan. Discounts
 * are ignored, because the Paywall has no wording for an introductory price.
 */
export const chooseOffer = (storeProducts, productId) => {
    const offers = storeProducts.find(product => product.productId === productId)?.offers ?? [];
    const offer =
        offers.find(({ trialPeriod }) => trialPeriod) ?? offers.find(({ isPromotional }) => !isPromotional);
    if (!offer) {
        return null;
    }
    return {
        offerToken: offer.offerToken ?? null,
        displayPrice: offer.displayPrice,
        trialDayCount: offer.trialPeriod ? countPeriodDays(offer.trialPeriod) : null,
    };
};

/** Lists the plans on sale for the Paywall, the yearly one first. */
export const listPlans = storeProducts =>
    PRODUCT_IDS.flatMap(productId => {
        const offer = chooseOffer(storeProducts, productId);
        if (!offer) {
            return [];
        }
        const { displayPrice, trialDayCount } = offer;
        return { productId, period: PRODUCT_PERIODS[productId], displayPrice, trialDayCount };
    });
