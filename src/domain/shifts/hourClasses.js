// Splits working time into the four classes that duty pay distinguishes: day, night, bayramDay and bayramNight.
import { MINUTES_PER_HOUR, listDates } from '../../utils/dates';
import { getHoliday } from '../holidays';
import { getDateAtMinute, getDayStartMinute } from './shiftTime';

// The class is constant within each period: night runs from 20:00 to 08:00, and bayram starts at 13:00 on an eve.
const DAY_PERIODS = [
    { startHour: 0, endHour: 8, isNight: true, isBayramOnEve: false },
    { startHour: 8, endHour: 13, isNight: false, isBayramOnEve: false },
    { startHour: 13, endHour: 20, isNight: false, isBayramOnEve: true },
    { startHour: 20, endHour: 24, isNight: true, isBayramOnEve: true },
];

const CLASSES_BY_DESCENDING_INCREASE = ['bayramNight', 'bayramDay', 'night', 'day'];

const getHourClass = (holiday, { isNight, isBayramOnEve }) => {
    if (holiday?.isBayram && (!holiday.isEve || isBayramOnEve)) {
        return isNight ? 'bayramNight' : 'bayramDay';
    }
    return isNight ? 'night' : 'day';
};

/** Returns the minutes of `intervals` in each class. */
export const classifyMinutes = intervals => {
    const minutesByClass = { day: 0, night: 0, bayramDay: 0, bayramNight: 0 };
    for (const { startMinute, endMinute } of intervals) {
        for (const date of listDates(getDateAtMinute(startMinute), getDateAtMinute(endMinute))) {
            const dayStartMinute = getDayStartMinute(date);
            const holiday = getHoliday(date);
            for (const period of DAY_PERIODS) {
                const sharedStart = Math.max(
                    startMinute,
                    dayStartMinute + period.startHour * MINUTES_PER_HOUR,
                );
                const sharedEnd = Math.min(endMinute, dayStartMinute + period.endHour * MINUTES_PER_HOUR);
                minutesByClass[getHourClass(holiday, period)] += Math.max(0, sharedEnd - sharedStart);
            }
        }
    }
    return minutesByClass;
};

/** Takes `payableMinutes` out of `minutesByClass`, from the class with the highest increase down. */
export const allocatePayableMinutes = (minutesByClass, payableMinutes) => {
    const allocation = {};
    let remainingMinutes = payableMinutes;
    for (const hourClass of CLASSES_BY_DESCENDING_INCREASE) {
        allocation[hourClass] = Math.min(remainingMinutes, minutesByClass[hourClass]);
        remainingMinutes -= allocation[hourClass];
    }
    return allocation;
};
