import { getShiftMinutes } from '../../../domain/shifts/shiftTime';
import { translate } from '../../../locales/i18n';
import { formatDayWithWeekday } from '../../../utils/dateFormat';
import { MINUTES_PER_HOUR } from '../../../utils/dates';
import { formatHolidayKind, formatHolidayName } from '../../../utils/holidayFormat';
import { memoize } from '../../../utils/memoize';
import { formatHoursInput, formatMinutes } from '../../../utils/numberFormat';

const MAX_DOTTED_HOURS_LENGTH = 3;

// A month has dozens of entries but only a few distinct durations.
const formatEntryDuration = memoize(formatMinutes);

/** '• 24'. Longer text, such as '11:45', fills a narrow cell and has no dot. */
export const formatEntryMark = memoize(minutes => {
    const hours = formatHoursInput(minutes / MINUTES_PER_HOUR);
    return hours.length > MAX_DOTTED_HOURS_LENGTH ? hours : `• ${hours}`;
});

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
        ...entries.map(entry => `${entry.type.name}: ${formatEntryDuration(getShiftMinutes(entry))}`),
    ]
        .filter(Boolean)
        .join(', ');
