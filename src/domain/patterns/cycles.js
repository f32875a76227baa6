// A cycle is a list of days that repeats. A day is a shift, { typeId, start, end }, or null for a rest day.
import seededTypes from '../../data/shiftTypes.json';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toMinuteOfDay, toTimeString } from '../../utils/dates';
import { isOvernightShift } from '../shifts/shiftTime';

export const CUSTOM_PATTERN_KEY = 'custom';
export const MAX_CYCLE_DAY_COUNT = 42;

const DAY_SHIFT_EARLIEST_START = '06:00';
const NIGHT_SHIFT_EARLIEST_START = '16:00';

/** Lays out shifts of onHours, each followed by offHours of rest, until the start time recurs. */
const buildOnOffDays = (startMinute, onHours, offHours) => {
    const days = [];
    let minute = startMinute;
    do {
        days[Math.floor(minute / MINUTES_PER_DAY)] = { startMinute: minute, hours: onHours };
        minute += (onHours + offHours) * MINUTES_PER_HOUR;
    } while (minute % MINUTES_PER_DAY !== startMinute);
    return Array.from({ length: Math.floor(minute / MINUTES_PER_DAY) }, (_, index) => days[index] ?? null);
};

const buildThreeShiftDays = startMinute => {
    const [first, second, third] = [0, 8, 16].map(offsetHours => ({
        startMinute: startMinute + offsetHours * MINUTES_PER_HOUR,
        hours: 8,
    }));
    return [first, first, second, second, third, third, null, null];
};

const PRESET_DAY_BUILDERS = {
    on12Off24: startMinute => buildOnOffDays(startMinute, 12, 24),
    on12Off36: startMinute => buildOnOffDays(startMinute, 12, 36),
    on24Off48: startMinute => buildOnOffDays(startMinute, 24, 48),
    threeShift: buildThreeShiftDays,
};

/** The values of pattern_runs.patternKey. */
export const PATTERN_KEYS = [...Object.keys(PRESET_DAY_BUILDERS), CUSTOM_PATTERN_KEY];

const getSeededType = (start, hours) => {
    if (hours === 24) {
        return seededTypes.duty24;
    }
    const isDaytime = start >= DAY_SHIFT_EARLIEST_START && start < NIGHT_SHIFT_EARLIEST_START;
    return isDaytime ? seededTypes.dayShift : seededTypes.nightShift;
};

/** Returns the cycle of a preset whose first shift starts at startTime, with the seeded types. */
export const buildPresetCycle = (patternKey, startTime) =>
    PRESET_DAY_BUILDERS[patternKey](toMinuteOfDay(startTime)).map(day => {
        if (day === null) {
            return null;
        }
        const start = toTimeString(day.startMinute);
        const end = toTimeString(day.startMinute + day.hours * MINUTES_PER_HOUR);
        return { typeId: getSeededType(start, day.hours).id, start, end };
    });

/** Returns the index of the first day whose shift overlaps that of the next day in the cycle, or -1. */
export const findOverlappingDayIndex = cycle =>
    cycle.findIndex((day, index) => {
        const nextDay = cycle[(index + 1) % cycle.length];
        return day && nextDay && isOvernightShift(day) && day.end > nextDay.start;
    });

export const hasShift = cycle => cycle.some(day => day !== null);

/** Lists the shifts of `cycle` once per start time, in order of first appearance. */
export const listDistinctShifts = cycle =>
    cycle.filter((day, index) => day && cycle.findIndex(other => other?.start === day.start) === index);

/** Gives the nth distinct shift of `cycle` the type typeIds[n], where that is defined. */
export const assignShiftTypes = (cycle, typeIds) => {
    const startTimes = listDistinctShifts(cycle).map(shift => shift.start);
    return cycle.map(day => day && { ...day, typeId: typeIds[startTimes.indexOf(day.start)] ?? day.typeId });
};

/**
 * Replaces each archived or missing type in `cycle` with the first active type that has the same countsAs, or
 * else with the first active type. `types` must include an active type.
 */
export const replaceUnavailableTypes = (cycle, types) => {
    const activeTypes = types.filter(type => !type.isArchived);
    const knownTypes = [...types, ...Object.values(seededTypes)];
    const findActiveType = typeId => {
        const countsAs = knownTypes.find(type => type.id === typeId)?.countsAs;
        return (
            activeTypes.find(type => type.id === typeId) ??
            activeTypes.find(type => type.countsAs === countsAs) ??
            activeTypes[0]
        );
    };
    return cycle.map(day => day && { ...day, typeId: findActiveType(day.typeId).id });
};
