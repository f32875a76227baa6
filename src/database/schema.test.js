import {
    createMigratedDatabase,
    openFixtureDatabase,
    readAllTables,
} from '../../__tests__/support/testDatabase';
import { MIGRATIONS } from './migrations';
import { migrateDatabase, recreateDatabase } from './schema';

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

const readSchema = async database =>
    (await database.execute('SELECT name, sql FROM sqlite_master ORDER BY name')).rows;

const readVersion = async database => (await database.execute('PRAGMA user_version')).rows[0].user_version;

describe.each(VERSIONS)('a database of version %i', version => {
    test('keeps every stored value through the migrations', async () => {
        const database = await openFixtureDatabase(version);
        const tablesBefore = await readAllTables(database);

        await migrateDatabase(database);

        expect(await readAllTables(database)).toMatchObject(tablesBefore);
    });

    test('migrates to the schema of a fresh install', async () => {
        const database = await openFixtureDatabase(version);

        await migrateDatabase(database);

        expect(await readSchema(database)).toEqual(await readSchema(await createMigratedDatabase()));
    });
});

test('a failed migration leaves the version and the data as they were', async () => {
    const database = await openFixtureDatabase(1);
    const tablesBefore = await readAllTables(database);
    const failingMigration = [{ sql: 'DELETE FROM salary_months' }, { sql: 'DROP TABLE missing_table' }];

    await expect(migrateDatabase(database, [MIGRATIONS[0], failingMigration])).rejects.toThrow(
        'missing_table',
    );

    expect([await readVersion(database), await readAllTables(database)]).toEqual([1, tablesBefore]);
});

test('recreating a database gives the tables of a fresh install', async () => {
    const database = await openFixtureDatabase(MIGRATIONS.length);

    await recreateDatabase(database);

    expect(await readAllTables(database)).toEqual(await readAllTables(await createMigratedDatabase()));
});

test('recreating a database leaves no deleted text in its file', async () => {
    const database = await openFixtureDatabase(MIGRATIONS.length);

    await recreateDatabase(database);

    expect(Buffer.from(database.exportBytes()).includes('Eski vardiya')).toBe(false);
});
