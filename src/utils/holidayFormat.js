import { translate } from '../locales/i18n';

/** 'Cumhuriyet Bayramı arifesi', for a result of getHoliday. */
export const formatHolidayName = ({ key, isEve }) => {
    const name = translate(`holidays.${key}`);
    return isEve ? translate('holidays.eveOf', { name }) : name;
};

/** 'Arife', 'Bayram' or 'Tatil', for a result of getHoliday. */
export const formatHolidayKind = ({ isEve, isBayram }) => {
    if (isEve) {
        return translate('calendar.day.eve');
    }
    return translate(isBayram ? 'calendar.day.bayram' : 'calendar.day.holiday');
};
