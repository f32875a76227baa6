import { assertNoNationalId } from '../domain/nationalId';
import { buildUpsertCommand } from './commands';

/** Lists every type in display order, archived ones included. */
export const listShiftTypes = async database => {
    const { rows } = await database.execute('SELECT * FROM shift_types ORDER BY sortIndex');
    return rows.map(row => ({ ...row, isArchived: Boolean(row.isArchived) }));
};

/** Inserts the type, or updates the one with its id. */
export const saveShiftType = async (
    database,
    { id, name, color, countsAs, defaultStart, defaultEnd, isArchived, sortIndex },
) => {
    assertNoNationalId([name]);
    const row = { id, name, color, countsAs, defaultStart, defaultEnd, isArchived, sortIndex };
    await database.executeBatch([buildUpsertCommand('shift_types', row)]);
};
