import { translate } from '../locales/i18n';
import { getDayOfMonth, getMonth, getMonthNumber, getWeekday, getYear } from './dates';

// A month grid formats dozens of names, so they are translated once.
const NAMES = translate('dates', { returnObjects: true });

/** 'Ekim' */
export const formatMonthName = dateOrMonth => NAMES.months[getMonthNumber(dateOrMonth)];

/** 'Eki' */
export const formatShortMonthName = dateOrMonth => formatMonthName(dateOrMonth).slice(0, 3);

/** 'Ekim 2026' */
export const formatMonth = dateOrMonth => `${formatMonthName(dateOrMonth)} ${getYear(dateOrMonth)}`;

/** 'Eki 2026' */
export const formatShortMonth = dateOrMonth => `${formatShortMonthName(dateOrMonth)} ${getYear(dateOrMonth)}`;

/** 'Çarşamba' */
export const formatWeekday = date => NAMES.weekdays[getWeekday(date)];

/** 'Çar', for a weekday from 1 (Monday) to 7. */
export const formatShortWeekday = weekday => NAMES.shortWeekdays[weekday];

/** '14 Ekim' */
export const formatDayAndMonth = date => `${getDayOfMonth(date)} ${formatMonthName(date)}`;

/** '14 Ekim Çarşamba' */
export const formatDayWithWeekday = date => `${formatDayAndMonth(date)} ${formatWeekday(date)}`;

/** '14 Ekim 2026' */
export const formatDate = date => `${formatDayAndMonth(date)} ${getYear(date)}`;

/** '14.10.2026' */
export const formatNumericDate = date => date.split('-').reverse().join('.');

/** '1 Tem – 31 Ara 2026' or '20–22 Mar 2026': the start omits the year and month that it shares with the end. */
export const formatDateRange = (startDate, endDate) => {
    const formatDay = date => `${getDayOfMonth(date)} ${formatShortMonthName(date)}`;
    const endText = `${formatDay(endDate)} ${getYear(endDate)}`;
    if (startDate === endDate) {
        return endText;
    }
    if (getMonth(startDate) === getMonth(endDate)) {
        return `${getDayOfMonth(startDate)}–${endText}`;
    }
    const startYear = getYear(startDate) === getYear(endDate) ? '' : ` ${getYear(startDate)}`;
    return `${formatDay(startDate)}${startYear} – ${endText}`;
};
