// Every amount is rounded once, half-up, to the kuruş. Division comes last, so no repeating decimal is truncated first.
import Big from 'big.js';
import { KURUS_PER_LIRA } from '../../utils/numberFormat';

const SECONDS_PER_HOUR = 3600;

/** `hours` is a whole number of seconds that a float may not hold exactly, such as 70 / 60. */
const toSeconds = hours => Math.round(hours * SECONDS_PER_HOUR);

export const sumHours = hourCounts =>
    hourCounts.reduce((seconds, hours) => seconds + toSeconds(hours), 0) / SECONDS_PER_HOUR;

export const roundKurus = kurus => Big(kurus).round(0, Big.roundHalfUp).toNumber();

export const toKurus = lira => roundKurus(Big(lira).times(KURUS_PER_LIRA));

export const applyRate = (kurus, rate) => roundKurus(Big(kurus).times(rate));

export const toPercent = rate => Big(rate).times(100).toNumber();

/** Returns an earnings line for `hours` at `hourRate`, in lira. */
export const buildHourlyLine = (key, hours, hourRate) => ({
    key,
    hours,
    amountKurus: roundKurus(
        Big(hourRate).times(KURUS_PER_LIRA).times(toSeconds(hours)).div(SECONDS_PER_HOUR),
    ),
});
