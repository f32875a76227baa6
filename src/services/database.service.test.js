import { NitroModules } from 'react-native-nitro-modules';
import { open } from 'react-native-nitro-sqlite';
import { mkdir, resetFileSystem } from '../../__tests__/support/nativeFileSystem';
import { mockPlatform } from '../../__tests__/support/nativeModules';
import { createEmptyDatabase } from '../../__tests__/support/testDatabase';
import { listTableNames, migrateDatabase } from '../database/schema';
import { createDatabase } from './database.service';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../__tests__/support/nativeFileSystem'));
// The library's own JavaScript, with its queue and result shape, runs on a hybrid object backed by sql.js.
jest.mock('react-native-nitro-modules', () => {
    const hybridObject = { init: () => {}, open: jest.fn(), close: jest.fn() };
    return { NitroModules: { createHybridObject: () => hybridObject } };
});
jest.mock('react-native-nitro-sqlite', () => ({
    open: jest.fn(jest.requireActual('react-native-nitro-sqlite').open),
}));

const hybridObject = NitroModules.createHybridObject('NitroSQLite');

// Like the C++ side, this reads an empty `params` array as zero parameter sets.
const expandCommand = ({ query, params }) => (params?.length === 0 ? [] : { sql: query, parameters: params });

let database;

beforeEach(async () => {
    const sqlite = await createEmptyDatabase();
    await sqlite.execute('PRAGMA foreign_keys = OFF');
    hybridObject.open.mockReset();
    hybridObject.executeAsync = jest.fn(async (_name, sql, parameters) => {
        const { rows, rowsAffected } = await sqlite.execute(sql, parameters);
        return { results: rows, rowsAffected };
    });
    hybridObject.executeBatchAsync = (_name, commands) =>
        sqlite.executeBatch(commands.flatMap(expandCommand));
    resetFileSystem();
    database = createDatabase();
});

// The library keeps the names of open databases in module state.
afterEach(() => open.mock.results.at(-1).value.close());

test('returns the rows as an array', async () => {
    const { rows } = await database.execute('SELECT ? AS name', ['Ayşe']);

    expect(rows).toEqual([{ name: 'Ayşe' }]);
});

test('turns foreign keys on', async () => {
    const { rows } = await database.execute('PRAGMA foreign_keys');

    expect(rows).toEqual([{ foreign_keys: 1 }]);
});

test('keeps temporary data in memory', async () => {
    const { rows } = await database.execute('PRAGMA temp_store');

    expect(rows).toEqual([{ temp_store: 2 }]);
});

test('runs the migrations', async () => {
    await migrateDatabase(database);

    expect(await listTableNames(database)).toContain('settings');
});

test('runs a batch command whose parameter list is empty', async () => {
    await database.executeBatch([{ sql: 'CREATE TABLE notes (body TEXT)', parameters: [] }]);

    expect(await listTableNames(database)).toEqual(['notes']);
});

test('rolls a failed batch back', async () => {
    const commands = [{ sql: 'CREATE TABLE notes (body TEXT)' }, { sql: 'DELETE FROM missing' }];

    await expect(database.executeBatch(commands)).rejects.toThrow('no such table');
    expect(await listTableNames(database)).toEqual([]);
});

test('opens one connection for concurrent first calls', async () => {
    await Promise.all([database.execute('SELECT 1'), database.execute('SELECT 2')]);

    expect(hybridObject.open.mock.calls).toEqual([['katsayi.sqlite', 'database']]);
});

test('opens again after a failed open', async () => {
    hybridObject.open.mockImplementationOnce(() => {
        throw new Error('unable to open database file');
    });

    await expect(database.execute('SELECT 1')).rejects.toThrow('unable to open');
    await expect(database.execute('SELECT 1 AS value')).resolves.toMatchObject({ rows: [{ value: 1 }] });
});

test('opens again after a failed pragma', async () => {
    hybridObject.executeAsync.mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(database.execute('SELECT 1')).rejects.toThrow('disk I/O error');
    await expect(database.execute('SELECT 1 AS value')).resolves.toMatchObject({ rows: [{ value: 1 }] });
});

describe('on iOS', () => {
    mockPlatform('ios');

    test('excludes the database directory from iCloud backup', async () => {
        await database.execute('SELECT 1');

        expect(mkdir).toHaveBeenCalledWith('/app/Library/Application Support/database', {
            NSURLIsExcludedFromBackupKey: true,
        });
    });
});

describe('on Android', () => {
    mockPlatform('android');

    test('does not use the iOS Library directory', async () => {
        await database.execute('SELECT 1');

        expect(mkdir).not.toHaveBeenCalled();
    });
});
