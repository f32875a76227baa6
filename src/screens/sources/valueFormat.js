import { toKurus, toPercent } from '../../domain/pay/arithmetic';
import { ALLOWANCE_GRADES, HEALTH_TITLE_GROUPS } from '../../domain/profile';
import { translate } from '../../locales/i18n';
import { formatDateRange } from '../../utils/dateFormat';
import { getYear } from '../../utils/dates';
import { formatMoney, formatNumber, formatPercent } from '../../utils/numberFormat';

export const formatValueName = (valueGroup, name) => {
    if (ALLOWANCE_GRADES.includes(name)) {
        return translate(`allowanceGrades.${name}`);
    }
    return translate(
        HEALTH_TITLE_GROUPS.includes(name) ? `titleGroups.${name}` : `sources.values.${valueGroup}.${name}`,
    );
};

/** Budget values and …Limit values are lira, a …Rate is a fraction, and a …Percent is a percentage. */
export const formatValue = (valueGroup, name, value) => {
    if (valueGroup === 'budget' || name.endsWith('Limit')) {
        return formatMoney(toKurus(value));
    }
    if (name.endsWith('Rate')) {
        return formatPercent(toPercent(value));
    }
    return name.endsWith('Percent') ? formatPercent(value) : formatNumber(value);
};

export const formatPeriod = ({ periodStart, periodEnd }) =>
    periodEnd === null
        ? translate('sources.sincePeriod', { year: getYear(periodStart) })
        : formatDateRange(periodStart, periodEnd);
