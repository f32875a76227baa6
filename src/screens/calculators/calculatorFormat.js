import { toKurus } from '../../domain/pay/arithmetic';
import { translate } from '../../locales/i18n';
import { formatMoney } from '../../utils/numberFormat';

/** '₺1.858,12' for { amountKurus }, or '30 gün' for { dayCount }. */
export const formatResult = ({ amountKurus, dayCount }) =>
    dayCount === undefined ? formatMoney(amountKurus) : translate('units.dayCount', { count: dayCount });

/** 'Saati ₺220,57', for an unrounded hourly rate in lira. */
export const formatHourRate = hourRate =>
    translate('calculators.hourRate', { rate: formatMoney(toKurus(hourRate)) });
