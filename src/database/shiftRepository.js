import { assertNoNationalId } from '../domain/nationalId';
import { buildDeleteCommand, buildUpsertCommand } from './commands';

/** Lists the entries that start from startDate to endDate, both included, in order of their start. */
export const listShiftEntries = async (database, startDate, endDate) => {
    const { rows } = await database.execute(
        'SELECT * FROM shift_entries WHERE date BETWEEN ? AND ? ORDER BY date, start, id',
        [startDate, endDate],
    );
    return rows;
};

/** Returns the first entry that starts after `time` on `date`, or null. */
export const findNextShiftEntry = async (database, date, time) => {
    const { rows } = await database.execute(
        'SELECT * FROM shift_entries WHERE (date, start) > (?, ?) ORDER BY date, start LIMIT 1',
        [date, time],
    );
    return rows[0] ?? null;
};

const buildSaveCommand = ({ id, date, start, end, typeId, note = null, patternRunId = null }) =>
    buildUpsertCommand('shift_entries', { id, date, start, end, typeId, note, patternRunId });

/** Inserts each entry, or updates the one with its id, in one transaction. */
export const saveShiftEntries = async (database, entries) => {
    assertNoNationalId(entries.map(entry => entry.note));
    await database.executeBatch(entries.map(buildSaveCommand));
};

export const deleteShiftEntries = async (database, entries) => {
    await database.executeBatch(entries.map(({ id }) => buildDeleteCommand('shift_entries', id)));
};
