import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { listTableNames, migrateDatabase } from '../../src/database/schema';

const sqlModule = initSqlJs();

export const createEmptyDatabase = async () => createSqlJsDatabase(await sqlModule);

export const readFixture = fileName => readFileSync(path.join(__dirname, '..', 'fixtures', fileName), 'utf8');

/** Opens a database as schema version `version` stored it. */
export const openFixtureDatabase = async version => {
    const SQL = await sqlModule;
    const bytes = new SQL.Database().run(readFixture(`database-v${version}.sql`)).export();
    return createSqlJsDatabase(SQL, { bytes });
};

export const createMigratedDatabase = async () => {
    const database = await createEmptyDatabase();
    await migrateDatabase(database);
    return database;
};

/** Returns the rows of `tableName`, ordered by its first column. */
export const readRows = async (database, tableName) =>
    (await database.execute(`SELECT * FROM ${tableName} ORDER BY 1`)).rows;

/** Returns an object from table name to rows, for every table. */
export const readAllTables = async database => {
    const tableNames = await listTableNames(database);
    return Object.fromEntries(
        await Promise.all(tableNames.map(async name => [name, await readRows(database, name)])),
    );
};
