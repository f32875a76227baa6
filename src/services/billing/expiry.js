// How long premium stays valid without another successful store check. Times are milliseconds since the epoch.

const DAY_MS = 24 * 60 * 60 * 1000;
// Covers a renewal that the store processes late.
const RENEWAL_MARGIN_MS = 3 * DAY_MS;
// Bounds the error of an estimate after a restore, a pause or an account hold.
const MAX_ESTIMATE_MS = 35 * DAY_MS;
const MONTHS_PER_PERIOD = { month: 1, year: 12 };

// date-fns adds months in local time, which would make the result depend on the phone's time zone.
const addUtcMonths = (time, monthCount) => {
    const date = new Date(time);
    const monthIndex = date.getUTCMonth() + monthCount;
    const lastDay = new Date(Date.UTC(date.getUTCFullYear(), monthIndex + 1, 0)).getUTCDate();
    return date.setUTCMonth(monthIndex, Math.min(date.getUTCDate(), lastDay));
};

/** Google Play gives the app only the sign-up time, so the next renewal is counted from it in whole periods. */
export const estimatePlayExpiry = ({ purchaseTime, period, trialDayCount, nowTime }) => {
    const firstChargeTime = purchaseTime + trialDayCount * DAY_MS;
    const getRenewalTime = periodCount =>
        addUtcMonths(firstChargeTime, periodCount * MONTHS_PER_PERIOD[period]);

    // Without a trial, the first period is paid for even if the phone's clock is behind purchaseTime.
    let periodCount = trialDayCount > 0 ? 0 : 1;
    while (getRenewalTime(periodCount) <= nowTime) {
        periodCount += 1;
    }
    return Math.min(getRenewalTime(periodCount) + RENEWAL_MARGIN_MS, nowTime + MAX_ESTIMATE_MS);
};

/** The App Store lists a subscription past its dates only during a grace period whose end could not be read. */
export const getAppStoreExpiry = ({ expirationTime, gracePeriodExpirationTime, nowTime }) => {
    const endTime = Math.max(expirationTime ?? 0, gracePeriodExpirationTime ?? 0);
    return endTime > nowTime ? endTime : nowTime + RENEWAL_MARGIN_MS;
};
