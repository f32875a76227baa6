import { assertNoNationalId } from '../domain/nationalId';
import { listCalculationTexts } from '../domain/savedCalculations';
import { buildDeleteCommand } from './commands';

// The limit is tested inside the statement, so concurrent saves cannot exceed it. A null limit allows any count.
const STORE_SQL = `
    INSERT INTO saved_calculations (id, type, title, inputsJson, resultJson, createdAt)
    SELECT ?, ?, ?, ?, ?, ?
    WHERE EXISTS (SELECT 1 FROM saved_calculations WHERE id = ?)
        OR COALESCE((SELECT COUNT(*) FROM saved_calculations) < ?, 1)
    ON CONFLICT (id) DO UPDATE
    SET title = excluded.title, inputsJson = excluded.inputsJson, resultJson = excluded.resultJson`;

/** Lists up to `limit` rows, newest first, after skipping `offset` rows. */
export const listSavedCalculations = async (database, { limit, offset }) => {
    const sql = 'SELECT * FROM saved_calculations ORDER BY createdAt DESC, id LIMIT ? OFFSET ?';
    return (await database.execute(sql, [limit, offset])).rows;
};

export const countSavedCalculations = async database =>
    (await database.execute('SELECT COUNT(*) AS rowCount FROM saved_calculations')).rows[0].rowCount;

/** Updates `row`, or inserts it while there are fewer than `maxRowCount` rows. Resolves to whether it is stored. */
export const storeSavedCalculation = async (database, row, maxRowCount) => {
    const { id, type, title, inputsJson, resultJson, createdAt } = row;
    assertNoNationalId(listCalculationTexts(row));
    const limit = Number.isFinite(maxRowCount) ? maxRowCount : null;
    await database.executeBatch([
        { sql: STORE_SQL, parameters: [id, type, title, inputsJson, resultJson, createdAt, id, limit] },
    ]);
    const { rows } = await database.execute('SELECT id FROM saved_calculations WHERE id = ?', [id]);
    return rows.length > 0;
};

export const deleteSavedCalculation = async (database, id) => {
    await database.executeBatch([buildDeleteCommand('saved_calculations', id)]);
};
