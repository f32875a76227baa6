import Big from 'big.js';
import { sumBy } from '../../utils/collections';
import { MINUTES_PER_HOUR } from '../../utils/dates';
import { roundKurus } from './arithmetic';

// Law 657 article 178: eight hours of overtime are one day of leave.
const MINUTES_PER_LEAVE_DAY = 8 * MINUTES_PER_HOUR;

/** Returns the total duration of `entries`, and the same duration as whole leave days and remaining minutes. */
export const summarizeOvertime = entries => {
    const totalMinutes = sumBy(entries, entry => entry.durationMinutes);
    return {
        totalMinutes,
        leaveDayCount: Math.floor(totalMinutes / MINUTES_PER_LEAVE_DAY),
        remainingMinutes: totalMinutes % MINUTES_PER_LEAVE_DAY,
    };
};

/** Returns kuruş. The total is rounded once, not for each entry. */
export const calculateOvertimePay = ({ totalMinutes, hourlyRateKurus }) =>
    roundKurus(Big(hourlyRateKurus).times(totalMinutes).div(MINUTES_PER_HOUR));
