import { getShiftMinutes } from '../../../domain/shifts/shiftTime';
import { translate } from '../../../locales/i18n';
import { formatDayWithWeekday } from '../../../utils/dateFormat';
import { formatHolidayKind, formatHolidayName } from '../../../utils/holidayFormat';
import { formatMinutes } from '../../../utils/numberFormat';

/** Returns the { text, color } of a cell's last line, which says in a word what its colour means, or null. */
export const getDayCaption = ({ entries, holiday, isOnLeave }) => {
    if (holiday) {
        return { text: formatHolidayKind(holiday), color: 'danger' };
    }
    if (isOnLeave) {
        return { text: translate('calendar.day.leave'), color: 'success' };
    }
    return entries.length === 1 ? { text: entries[0].type.name.split(' ')[0], color: 'textSecondary' } : null;
};

/** '14 Ekim Çarşamba, bugün, Nöbet 24: 24 saat' */
export const buildDayLabel = ({ date, entries, holiday, isToday, isOnLeave }) =>
    [
        formatDayWithWeekday(date),
        isToday && translate('calendar.day.today'),
        holiday && formatHolidayName(holiday),
        isOnLeave && translate('calendar.day.annualLeave'),
        ...entries.map(entry => `${entry.type.name}: ${formatMinutes(getShiftMinutes(entry))}`),
    ]
        .filter(Boolean)
        .join(', ');
