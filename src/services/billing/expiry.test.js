import fc from 'fast-check';
import { estimatePlayExpiry, getAppStoreExpiry } from './expiry';

const DAY_MS = 86400000;
const nowTime = Date.parse('2027-01-10T00:00Z');

describe('estimatePlayExpiry', () => {
    test.each([
        ['a monthly plan bought on the 31st', 'month', 0, '2026-10-31T10:00Z', '2027-02-03T10:00Z'],
        ['a yearly plan in a known 7-day trial', 'year', 7, '2027-01-08T10:00Z', '2027-01-18T10:00Z'],
        ['a restored yearly plan, capped at 35 days', 'year', 0, '2026-06-01T10:00Z', '2027-02-14T00:00Z'],
        ['a yearly plan after its trial', 'year', 7, '2026-01-05T10:00Z', '2027-01-15T10:00Z'],
        ['a plan that renews at this instant', 'month', 0, '2026-12-10T00:00Z', '2027-02-13T00:00Z'],
        ['a purchase ahead of the clock', 'month', 0, '2027-01-10T00:01Z', '2027-02-13T00:01Z'],
    ])('estimates %s', (_name, period, trialDayCount, purchasedAt, expectedExpiry) => {
        const expiryTime = estimatePlayExpiry({
            purchaseTime: Date.parse(purchasedAt),
            period,
            trialDayCount,
            nowTime,
        });

        expect(new Date(expiryTime)).toEqual(new Date(expectedExpiry));
    });

    test('clamps a renewal to the end of February', () => {
        const expiryTime = estimatePlayExpiry({
            purchaseTime: Date.parse('2026-10-31T10:00Z'),
            period: 'month',
            trialDayCount: 0,
            nowTime: Date.parse('2027-02-10T00:00Z'),
        });

        expect(new Date(expiryTime)).toEqual(new Date('2027-03-03T10:00Z'));
    });

    test('always lies more than 3 and at most 35 days ahead', () => {
        const subscriptions = fc.record({
            purchaseTime: fc.integer({ min: nowTime - 3650 * DAY_MS, max: nowTime }),
            period: fc.constantFrom('month', 'year'),
            trialDayCount: fc.nat(30),
        });

        fc.assert(
            fc.property(subscriptions, subscription => {
                const dayCount = (estimatePlayExpiry({ ...subscription, nowTime }) - nowTime) / DAY_MS;
                expect(dayCount).toBeGreaterThan(3);
                expect(dayCount).toBeLessThanOrEqual(35);
            }),
        );
    });
});

describe('getAppStoreExpiry', () => {
    test.each([
        ['the expiration date', '2027-06-01T10:00Z', null, '2027-06-01T10:00Z'],
        ['the end of a grace period', '2027-01-08T10:00Z', '2027-01-24T10:00Z', '2027-01-24T10:00Z'],
        ['3 days for a grace period of unknown length', '2027-01-08T10:00Z', null, '2027-01-13T00:00Z'],
    ])('returns %s', (_name, expiration, gracePeriodEnd, expectedExpiry) => {
        const expiryTime = getAppStoreExpiry({
            expirationTime: Date.parse(expiration),
            gracePeriodExpirationTime: gracePeriodEnd && Date.parse(gracePeriodEnd),
            nowTime,
        });

        expect(new Date(expiryTime)).toEqual(new Date(expectedExpiry));
    });
});
