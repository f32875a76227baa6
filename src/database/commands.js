// Builds { sql, parameters } commands for database.executeBatch. Table and column names come from the code;
// every value is a bound parameter.

const quoteName = name => `"${name}"`;

export const buildInsertCommand = (table, row) => {
    const columns = Object.keys(row);
    return {
        sql: `INSERT INTO ${table} (${columns.map(quoteName).join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
        parameters: Object.values(row),
    };
};

/** Inserts `row`, or updates the row with the same `keyColumn` in place, so rows that reference it stay. */
export const buildUpsertCommand = (table, row, keyColumn = 'id') => {
    const { sql, parameters } = buildInsertCommand(table, row);
    const assignments = Object.keys(row).map(
        column => `${quoteName(column)} = excluded.${quoteName(column)}`,
    );
    return { sql: `${sql} ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`, parameters };
};

export const buildUpdateCommand = (table, id, changes) => {
    const assignments = Object.keys(changes).map(column => `${quoteName(column)} = ?`);
    return {
        sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
        parameters: [...Object.values(changes), id],
    };
};

export const buildDeleteCommand = (table, id) => ({
    sql: `DELETE FROM ${table} WHERE id = ?`,
    parameters: [id],
});
