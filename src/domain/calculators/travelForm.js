import { createIntegerRule, createMoneyRule } from '../fieldRules';
import { MAX_TRAVEL_DAY_COUNT, exceedsTravelDayLimit } from '../pay/travelAllowance';

export const TRAVEL_RULES = {
    dayCount: createIntegerRule({ maximum: MAX_TRAVEL_DAY_COUNT }),
    transportCost: createMoneyRule(),
    nightCount: createIntegerRule({ maximum: MAX_TRAVEL_DAY_COUNT }),
    nightlyCost: createMoneyRule(),
};

export const buildTravelInputs = ({ allowanceGrade }, month) => ({
    month,
    allowanceGrade,
    dayCount: '',
    partDayThirds: 0,
    transportCost: '',
    nightCount: '',
    nightlyCost: '',
});

export const validateTravel = values => {
    if (exceedsTravelDayLimit(values)) {
        return { dayCount: { key: 'calculators.errors.travelDays', maximum: MAX_TRAVEL_DAY_COUNT } };
    }
    return values.nightCount > values.dayCount
        ? { nightCount: { key: 'calculators.errors.nightCount' } }
        : {};
};

/** Converts the form's values to the input of calculateTravelAllowance. */
export const toTravelInput = ({ transportCost, nightlyCost, ...values }) => ({
    ...values,
    transportKurus: transportCost,
    nightlyCostKurus: nightlyCost,
});
