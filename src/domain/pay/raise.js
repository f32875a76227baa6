import Big from 'big.js';
import { addMonths, getMonth } from '../../utils/dates';
import { VALUE_GROUPS } from '../datedValues';
import { applyRate } from './arithmetic';

/** The raises of the collective agreement as { month, percent }, oldest first. */
export const AGREED_RAISES = VALUE_GROUPS.raises.map(({ periodStart, values }) => ({
    month: getMonth(periodStart),
    percent: Number(values.agreedRaisePercent.value),
}));

const toFactor = percent => Big(percent).div(100).plus(1);

const toRoundedPercent = factor => factor.minus(1).times(100).round(2, Big.roundHalfUp).toNumber();

/** The new net is rounded once; `inflationKurus` is the rest of the increase, so the lines add up to it. */
export const calculateRaise = ({ currentNetKurus = 0, raisePercent = 0, inflationPercent = 0 }) => {
    const combinedFactor = toFactor(raisePercent).times(toFactor(inflationPercent));
    const raisedNetKurus = applyRate(currentNetKurus, toFactor(raisePercent));
    const newNetKurus = applyRate(currentNetKurus, combinedFactor);
    return {
        raiseKurus: raisedNetKurus - currentNetKurus,
        inflationKurus: newNetKurus - raisedNetKurus,
        increaseKurus: newNetKurus - currentNetKurus,
        combinedPercent: toRoundedPercent(combinedFactor),
        newNetKurus,
    };
};

/** Returns the percentage by which six-month CPI exceeded the raise agreed for those months, or 0. */
export const calculateInflationDifference = ({ cpiPercent, previousRaisePercent }) =>
    Math.max(0, toRoundedPercent(toFactor(cpiPercent).div(toFactor(previousRaisePercent))));

/**
 * Returns the agreed raise of the six months before `raiseMonth`, or before the next raise when `raiseMonth` is not
 * January or July. Returns null when that raise is not bundled.
 */
export const findPreviousAgreedRaise = raiseMonth =>
    AGREED_RAISES.find(({ month }) => month < raiseMonth && raiseMonth <= addMonths(month, 6)) ?? null;
