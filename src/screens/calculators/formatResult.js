import { translate } from '../../locales/i18n';
import { formatMoney } from '../../utils/numberFormat';

/** '₺1.858,12' for { amountKurus }, or '30 gün' for { dayCount }. */
export const formatResult = ({ amountKurus, dayCount }) =>
    dayCount === undefined ? formatMoney(amountKurus) : translate('units.dayCount', { count: dayCount });
