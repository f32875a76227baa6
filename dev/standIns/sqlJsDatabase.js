/**
 * Implements the database service on sql.js. `SQL` is the initialized module and `bytes` an existing file.
 * onCommit is called after each committed batch, which is how the app writes.
 */
export const createSqlJsDatabase = (SQL, { bytes, onCommit } = {}) => {
    const connection = new SQL.Database(bytes);
    // The file is in memory and has one connection, so a journal file and locks only add emulated file system calls.
    const applyPragmas = () =>
        connection.run(
            'PRAGMA foreign_keys = ON; PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE',
        );
    applyPragmas();

    const runStatement = (sql, parameters = []) => {
        const statement = connection.prepare(sql);
        try {
            statement.bind(parameters);
            const rows = [];
            while (statement.step()) {
                rows.push(statement.getAsObject());
            }
            return { rows, rowsAffected: connection.getRowsModified() };
        } finally {
            statement.free();
        }
    };

    return {
        execute: async (sql, parameters) => runStatement(sql, parameters),

        executeBatch: async commands => {
            connection.run('BEGIN');
            try {
                commands.forEach(({ sql, parameters }) => runStatement(sql, parameters));
                connection.run('COMMIT');
            } catch (error) {
                connection.run('ROLLBACK');
                throw error;
            }
            onCommit?.();
        },

        exportBytes: () => {
            // Exporting reopens the connection, which resets its pragmas.
            const fileBytes = connection.export();
            applyPragmas();
            return fileBytes;
        },
    };
};
