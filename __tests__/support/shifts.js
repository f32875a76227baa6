import shiftTypes from '../../src/data/shiftTypes.json';

/** Returns a shift_entries row of the seeded type `typeKey`, at the type's default times. */
export const buildShiftRow = (typeKey, date, changes) => {
    const { id, defaultStart, defaultEnd } = shiftTypes[typeKey];
    const row = {
        typeId: id,
        date,
        start: defaultStart,
        end: defaultEnd,
        note: null,
        patternRunId: null,
        ...changes,
    };
    return { id: `${typeKey}-${row.date}-${row.start}`, ...row };
};
