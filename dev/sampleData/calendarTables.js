import shiftTypes from '../../src/data/shiftTypes.json';
import { isWorkingDay } from '../../src/domain/holidays';
import { getTypeDefaults } from '../../src/domain/shifts/shiftTypes';
import {
    addMonths,
    getDayOfMonth,
    getFirstDate,
    getLastDate,
    getMonth,
    getWeekday,
    listDates,
} from '../../src/utils/dates';

const HEALTH_ROSTER = {
    3: { type: shiftTypes.duty24 },
    7: { type: shiftTypes.onCall },
    11: { type: shiftTypes.duty24 },
    17: { type: shiftTypes.duty24, note: 'Dahiliye servisi, 3. kat' },
    21: { type: shiftTypes.onCall },
    25: { type: shiftTypes.duty24 },
};

// 12 hours on and 24 hours off repeats every three days.
const POLICE_CYCLE = [{ type: shiftTypes.dayShift }, { type: shiftTypes.nightShift }, null];

// Each returns the { type, note } of a date, or nothing for a day without an entry.
const ROSTERS = {
    health: date => HEALTH_ROSTER[getDayOfMonth(date)],
    police: (_date, dayIndex) => POLICE_CYCLE[dayIndex % POLICE_CYCLE.length],
    teacher: date =>
        getWeekday(date) === 2 && isWorkingDay(date) && { type: shiftTypes.schoolDuty, note: 'Bahçe' },
    admin: date =>
        getWeekday(date) === 6 &&
        getDayOfMonth(date) <= 7 && { type: shiftTypes.duty16, note: 'Nöbetçi memur' },
};

export const buildCalendarTables = ({ profession, today, createId }) => {
    const month = getMonth(today);
    const dates = listDates(getFirstDate(addMonths(month, -3)), getLastDate(addMonths(month, 1)));
    const entries = dates.flatMap((date, dayIndex) => {
        const shift = ROSTERS[profession](date, dayIndex);
        return shift
            ? [{ id: createId(), date, ...getTypeDefaults(shift.type), note: shift.note ?? null }]
            : [];
    });
    return { shift_entries: entries };
};
