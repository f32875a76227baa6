import { getHoliday } from '../../domain/holidays';
import { getShiftMinutes, isOvernightShift } from '../../domain/shifts/shiftTime';
import { translate } from '../../locales/i18n';
import { formatWeekday } from '../../utils/dateFormat';
import { formatHolidayName } from '../../utils/holidayFormat';
import { formatMinutes } from '../../utils/numberFormat';

/** '20:00–08:00' */
export const formatTimeRange = ({ start, end }) => `${start}–${end}`;

/** '12 saat · ertesi gün biter' */
export const formatShiftDuration = shift =>
    translate(isOvernightShift(shift) ? 'calendar.duration.overnight' : 'calendar.duration.sameDay', {
        duration: formatMinutes(getShiftMinutes(shift)),
    });

/** 'Perşembe · Cumhuriyet Bayramı', or the weekday alone. */
export const formatDayDetail = date => {
    const holiday = getHoliday(date);
    return holiday ? `${formatWeekday(date)} · ${formatHolidayName(holiday)}` : formatWeekday(date);
};
