import { formatMoneyInput } from '../../utils/numberFormat';
import { createMoneyRule, createPercentRule } from '../fieldRules';

export const RAISE_RULES = {
    currentNet: createMoneyRule({ isRequired: true, isPositive: true }),
    raisePercent: createPercentRule({ isRequired: true }),
    inflationPercent: createPercentRule(),
};

export const INFLATION_RULES = {
    cpiPercent: createPercentRule({ isRequired: true }),
    previousRaisePercent: createPercentRule({ isRequired: true }),
};

export const buildRaiseInputs = currentNetKurus => ({
    currentNet: currentNetKurus ? formatMoneyInput(currentNetKurus) : '',
    raisePercent: '',
    inflationPercent: '',
});
