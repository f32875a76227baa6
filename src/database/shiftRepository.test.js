import { buildShiftRow } from '../../__tests__/support/shifts';
import { createMigratedDatabase } from '../../__tests__/support/testDatabase';
import { findNextShiftEntry, listShiftEntries, saveShiftEntries } from './shiftRepository';
import { listShiftTypes, saveShiftType } from './shiftTypeRepository';

const createDatabaseWithDuties = async dates => {
    const database = await createMigratedDatabase();
    await saveShiftEntries(
        database,
        dates.map(date => buildShiftRow('duty24', date)),
    );
    return database;
};

test('lists the entries of both end dates in order', async () => {
    const database = await createDatabaseWithDuties(['2026-11-01', '2026-10-31', '2026-10-01', '2026-09-30']);

    const entries = await listShiftEntries(database, '2026-10-01', '2026-10-31');

    expect(entries.map(entry => entry.date)).toEqual(['2026-10-01', '2026-10-31']);
});

test.each([
    ['07:59', '2026-10-14'],
    ['08:00', '2026-10-17'],
])('at %s the next 08:00 duty is the one on %s', async (time, expectedDate) => {
    const database = await createDatabaseWithDuties(['2026-10-20', '2026-10-17', '2026-10-14']);

    expect(await findNextShiftEntry(database, '2026-10-14', time)).toMatchObject({ date: expectedDate });
});

test('finds no next entry after the last one', async () => {
    const database = await createDatabaseWithDuties(['2026-10-13']);

    expect(await findNextShiftEntry(database, '2026-10-14', '00:00')).toBeNull();
});

test('rejects a national ID in a note', async () => {
    const entry = buildShiftRow('duty24', '2026-10-14', { note: 'TC 12345678901' });

    await expect(saveShiftEntries(await createMigratedDatabase(), [entry])).rejects.toThrow('national ID');
});

test('rejects a national ID in a type name', async () => {
    const database = await createMigratedDatabase();
    const [type] = await listShiftTypes(database);

    await expect(saveShiftType(database, { ...type, name: '12345678901' })).rejects.toThrow('national ID');
});
