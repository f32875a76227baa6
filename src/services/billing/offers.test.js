import { chooseOffer, countPeriodDays } from './offers';

const BASE_PLAN = { offerToken: 'base', displayPrice: '₺399,99', trialPeriod: null, isPromotional: false };
const TRIAL = { ...BASE_PLAN, offerToken: 'trial', trialPeriod: 'P7D', isPromotional: true };
const DISCOUNT = { ...BASE_PLAN, offerToken: 'discount', isPromotional: true };

const chooseAmong = offers => chooseOffer([{ productId: 'premium_yearly', offers }], 'premium_yearly');

test.each([
    ['P3D', 3],
    ['P1W', 7],
    ['P1M', 30],
    ['P12W6D', 90],
])('counts %s as %i days', (period, expectedDayCount) => {
    expect(countPeriodDays(period)).toBe(expectedDayCount);
});

test('chooses the free trial when the store offers one', () => {
    expect(chooseAmong([BASE_PLAN, TRIAL])).toEqual({
        offerToken: 'trial',
        displayPrice: '₺399,99',
        trialDayCount: 7,
    });
});

test('chooses the base plan over a discount', () => {
    expect(chooseAmong([DISCOUNT, BASE_PLAN])).toMatchObject({ offerToken: 'base', trialDayCount: null });
});

test('gives an App Store offer a null token', () => {
    expect(chooseAmong([{ displayPrice: '₺399,99', isPromotional: false }]).offerToken).toBeNull();
});

test('returns null for a product that the store does not list', () => {
    expect(chooseOffer([], 'premium_yearly')).toBeNull();
});
