import { MINUTES_PER_HOUR, getFirstDate, getMonth } from '../../utils/dates';
import { formatHoursInput } from '../../utils/numberFormat';
import {
    MAX_LONG_TEXT_LENGTH,
    createDateRule,
    createDurationRule,
    createMoneyRule,
    createTextRule,
} from '../fieldRules';

const MAX_ENTRY_HOURS = 24;

export const OVERTIME_RULES = { hourlyRate: createMoneyRule({ isRequired: true, isPositive: true }) };

export const OVERTIME_ENTRY_RULES = {
    date: createDateRule({ isRequired: true }),
    duration: createDurationRule({ maximum: MAX_ENTRY_HOURS, isRequired: true, isPositive: true }),
    note: createTextRule({ maxLength: MAX_LONG_TEXT_LENGTH }),
};

export const getNewEntryDate = (month, today) => (getMonth(today) === month ? today : getFirstDate(month));

export const buildOvertimeEntryInputs = ({ date, durationMinutes, note }) => ({
    date,
    duration: durationMinutes ? formatHoursInput(durationMinutes / MINUTES_PER_HOUR) : '',
    note: note ?? '',
});

/** Returns the inputs of a saved overtime calculation: a copy of the month's entries without their ids and notes. */
export const buildOvertimeSnapshot = ({ month, entries }, hourlyRate) => ({
    month,
    hourlyRate,
    entries: entries.map(({ date, durationMinutes }) => ({ date, durationMinutes })),
});
