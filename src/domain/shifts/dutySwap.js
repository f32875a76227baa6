import { MAX_LONG_TEXT_LENGTH, buildFieldError, createDateRule, createTextRule } from '../fieldRules';

/** The field rules for moving `entry` to a colleague's date. */
export const createSwapRules = entry => {
    const readRequiredDate = createDateRule({ isRequired: true });
    return {
        newDate: date =>
            date === entry.date ? buildFieldError('calendar.swap.sameDate') : readRequiredDate(date),
        colleagueName: createTextRule({ isRequired: true }),
    };
};

/** The moved entry leaves its pattern run, so undoing the run keeps the swap. */
export const moveEntry = (entry, date) => ({ ...entry, date, patternRunId: null });

/** Adds `line` to the entry's note, unless the note would then exceed its limit. */
export const appendNoteLine = (entry, line) => {
    const note = entry.note ? `${entry.note}\n${line}` : line;
    return note.length <= MAX_LONG_TEXT_LENGTH ? { ...entry, note } : entry;
};
