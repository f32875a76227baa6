// Intl supplies only the digits. Signs and symbols are added here, because their position varies by OS version.
import { translate } from '../locales/i18n';
import { MINUTES_PER_HOUR, toTimeString } from './dates';

export const KURUS_PER_LIRA = 100;
const MINUS_SIGN = '−';

const moneyFormat = new Intl.NumberFormat('tr-TR', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
const decimalFormat = new Intl.NumberFormat('tr-TR', { maximumFractionDigits: 6 });

const getNegativeSign = number => (number < 0 ? MINUS_SIGN : '');

const getChangeSign = number => (number > 0 ? '+' : getNegativeSign(number));

/** '1.234,5', from a number or a decimal string. */
export const formatNumber = number => decimalFormat.format(Number(number));

/** '44.250,75': an amount without sign or symbol. */
export const formatAmount = kurus => moneyFormat.format(Math.abs(kurus) / KURUS_PER_LIRA);

/** '44.250,75' or '40.000': an amount as a money field holds it, without a zero fraction. */
export const formatMoneyInput = kurus => formatAmount(kurus).replace(/,00$/, '');

/** '₺44.250,75' */
export const formatMoney = kurus => `${getNegativeSign(kurus)}₺${formatAmount(kurus)}`;

/** '+₺4.000' */
export const formatMoneyChange = kurus => `${getChangeSign(kurus)}₺${formatMoneyInput(kurus)}`;

/** '%7,5' */
export const formatPercent = percent => `%${formatNumber(percent)}`;

/** '+%10' */
export const formatPercentChange = percent => `${getChangeSign(percent)}${formatPercent(Math.abs(percent))}`;

// Returns the duration in whole minutes if it reads better as hours and minutes (1:10), or null (7,5 or 7,33).
const getClockMinutes = hours => {
    const seconds = Math.round(hours * MINUTES_PER_HOUR * 60);
    const isWholeMinutes = seconds % 60 === 0;
    const isHalfHours = seconds % (30 * 60) === 0;
    return isWholeMinutes && !isHalfHours ? seconds / 60 : null;
};

/** '7,5' or '1:10': hours as an hours field holds them. */
export const formatHoursInput = hours => {
    const minutes = getClockMinutes(hours);
    if (minutes === null) {
        return formatNumber(hours);
    }
    return `${Math.floor(minutes / MINUTES_PER_HOUR)}${toTimeString(minutes).slice(2)}`;
};

/** '48 saat', '7,5 saat' or '1 sa 10 dk'; isShort gives '48 sa'. */
export const formatHours = (hours, { isShort = false } = {}) => {
    const minutes = getClockMinutes(hours);
    if (minutes === null) {
        return translate(isShort ? 'units.shortHourCount' : 'units.hourCount', {
            hours: formatNumber(hours),
        });
    }
    return translate(minutes < MINUTES_PER_HOUR ? 'units.minuteCount' : 'units.hourAndMinuteCount', {
        hours: formatNumber(Math.floor(minutes / MINUTES_PER_HOUR)),
        minutes: minutes % MINUTES_PER_HOUR,
    });
};

export const formatMinutes = (minutes, options) => formatHours(minutes / MINUTES_PER_HOUR, options);
