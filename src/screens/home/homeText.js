import { translate } from '../../locales/i18n';
import { formatDayAndMonth, formatWeekday } from '../../utils/dateFormat';
import { countDaysBetween } from '../../utils/dates';
import { toTurkishLowerCase } from '../../utils/turkishText';

const DAY_PERIODS = [
    { key: 'night', endHour: 5 },
    { key: 'morning', endHour: 12 },
    { key: 'afternoon', endHour: 18 },
    { key: 'evening', endHour: 22 },
    { key: 'night', endHour: 24 },
];

/** 'Günaydın, Elif', or the greeting alone without a name. Titles and initials, which end in a dot, are skipped. */
export const formatGreeting = (hour, fullName) => {
    const greeting = translate(`home.greetings.${DAY_PERIODS.find(period => hour < period.endHour).key}`);
    const firstName = fullName?.split(/\s+/).find(word => !word.endsWith('.'));
    return firstName ? `${greeting}, ${firstName}` : greeting;
};

const formatUpcomingDay = (date, today) => {
    const dayCount = countDaysBetween(today, date);
    if (dayCount <= 1) {
        return translate(dayCount === 1 ? 'home.nextShift.tomorrow' : 'home.nextShift.today');
    }
    return dayCount < 7 ? toTurkishLowerCase(formatWeekday(date)) : formatDayAndMonth(date);
};

/** 'Sıradaki: Nöbet 24, cumartesi 08:00' */
export const formatNextShift = (entry, today) =>
    translate('home.nextShift.summary', {
        name: entry.type.name,
        day: formatUpcomingDay(entry.date, today),
        time: entry.start,
    });
