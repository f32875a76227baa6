// Temporary duty allowance, law 6245 articles 33, 39 and 42.
import Big from 'big.js';
import { sumBy } from '../../utils/collections';
import { applyRate, roundKurus, toKurus } from './arithmetic';
import { DEDUCTION_RULES, buildBreakdown } from './breakdown';

const FULL_RATE_DAY_COUNT = 90;
export const MAX_TRAVEL_DAY_COUNT = 180;
export const PART_DAY_THIRDS = [0, 1, 2];
export const TRAVEL_VALUE_GROUPS = ['budget', 'tax'];

// The nights to which each of the coefficient set's lodgingMultipliers applies.
const LODGING_TIERS = [
    { firstNight: 1, lastNight: 10 },
    { firstNight: 11, lastNight: 90 },
    { firstNight: 91, lastNight: 180 },
];

export const exceedsTravelDayLimit = ({ dayCount, partDayThirds }) =>
    dayCount + partDayThirds / 3 > MAX_TRAVEL_DAY_COUNT;

export const getDailyAllowanceKurus = (allowanceGrade, coefficientSet) =>
    toKurus(coefficientSet.dailyAllowance[allowanceGrade]);

/** Lists { firstNight, lastNight, capKurus } for each range of nights. */
export const listLodgingCaps = (allowanceGrade, coefficientSet) =>
    LODGING_TIERS.map((tier, index) => ({
        ...tier,
        capKurus: applyRate(
            getDailyAllowanceKurus(allowanceGrade, coefficientSet),
            coefficientSet.lodgingMultipliers[index],
        ),
    }));

const listAllowanceLines = (dayCount, partDayThirds, dailyKurus) => {
    const fullDayCount = Math.min(dayCount, FULL_RATE_DAY_COUNT);
    const reducedDayCount = dayCount - fullDayCount;
    // The part day follows the whole days, so after day 90 it is a fraction of the reduced allowance.
    const partDayNinths = partDayThirds * (dayCount < FULL_RATE_DAY_COUNT ? 3 : 2);
    const getShareKurus = (numerator, denominator) =>
        roundKurus(Big(dailyKurus).times(numerator).div(denominator));
    return [
        { key: 'fullDays', count: fullDayCount, amountKurus: fullDayCount * dailyKurus },
        { key: 'reducedDays', count: reducedDayCount, amountKurus: getShareKurus(reducedDayCount * 2, 3) },
        { key: 'partDay', count: partDayThirds, amountKurus: getShareKurus(partDayNinths, 9) },
    ];
};

const listLodgingLines = (nightCount, nightlyCostKurus, caps) =>
    caps.map(({ firstNight, lastNight, capKurus }) => {
        const count = Math.max(0, Math.min(nightCount, lastNight) - firstNight + 1);
        return { key: 'lodging', count, capKurus, amountKurus: count * Math.min(nightlyCostKurus, capKurus) };
    });

/** Returns the breakdown and `personalLodgingKurus`, the lodging cost above the caps. */
export const calculateTravelAllowance = (input, coefficientSet) => {
    const { allowanceGrade = 'grade5To15', dayCount = 0, partDayThirds = 0 } = input;
    const { transportKurus = 0, nightCount = 0, nightlyCostKurus = 0 } = input;
    if (exceedsTravelDayLimit({ dayCount, partDayThirds })) {
        throw new RangeError(
            `dayCount ${dayCount} with partDayThirds ${partDayThirds} exceeds ${MAX_TRAVEL_DAY_COUNT} days`,
        );
    }
    if (nightCount > dayCount) {
        throw new RangeError(`nightCount ${nightCount} exceeds dayCount ${dayCount}`);
    }

    const caps = listLodgingCaps(allowanceGrade, coefficientSet);
    const lodgingLines = listLodgingLines(nightCount, nightlyCostKurus, caps);
    const lines = [
        ...listAllowanceLines(
            dayCount,
            partDayThirds,
            getDailyAllowanceKurus(allowanceGrade, coefficientSet),
        ),
        { key: 'transport', amountKurus: transportKurus },
        ...lodgingLines,
    ].filter(line => line.amountKurus > 0);

    return {
        ...buildBreakdown([{ ...DEDUCTION_RULES.travel, lines }], input, coefficientSet),
        personalLodgingKurus: nightCount * nightlyCostKurus - sumBy(lodgingLines, line => line.amountKurus),
    };
};
