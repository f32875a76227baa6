import { translate } from '../../locales/i18n';
import { formatDateRange } from '../../utils/dateFormat';
import { getYear } from '../../utils/dates';

/** '1 Tem – 31 Ara 2026 katsayıları' or '2027 bütçe tutarları', for the group coefficients, budget or tax. */
export const formatPeriodName = (valueGroup, coefficientSet) => {
    const { periodStart, periodEnd } = coefficientSet.periods[valueGroup];
    return translate(`calculators.periods.${valueGroup}`, {
        range: formatDateRange(periodStart, periodEnd),
        year: getYear(periodStart),
    });
};
