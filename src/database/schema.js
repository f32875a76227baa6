import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {
    constructor(version) {
        super(`Database user_version ${version} is newer than the supported version ${MIGRATIONS.length}`);
        this.name = 'NewerSchemaError';
    }
}

const buildVersionCommand = version => ({ sql: `PRAGMA user_version = ${version}` });

/** Brings the schema to the newest version, one transaction per migration. A failed migration changes nothing. */
export const migrateDatabase = async (database, migrations = MIGRATIONS) => {
    const { rows } = await database.execute('PRAGMA user_version');
    const storedVersion = rows[0].user_version;
    if (storedVersion > migrations.length) {
        throw new NewerSchemaError(storedVersion);
    }
    for (let version = storedVersion; version < migrations.length; version += 1) {
        await database.executeBatch([...migrations[version], buildVersionCommand(version + 1)]);
    }
};

/** Lists the tables in creation order, in which a table follows those that it references. */
export const listTableNames = async database => {
    const { rows } = await database.execute(
        "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid",
    );
    return rows.map(row => row.name);
};

/**
 * Drops and recreates every table and runs `extraCommands`, all in one transaction. It then rewrites the file, so no
 * deleted text stays in it.
 */
export const recreateDatabase = async (database, extraCommands = []) => {
    const tableNames = await listTableNames(database);
    await database.executeBatch([
        ...tableNames.reverse().map(name => ({ sql: `DROP TABLE ${name}` })),
        ...MIGRATIONS.flat(),
        buildVersionCommand(MIGRATIONS.length),
        ...extraCommands,
    ]);
    await database.execute('VACUUM');
};
