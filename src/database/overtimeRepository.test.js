import { createMigratedDatabase } from '../../__tests__/support/testDatabase';
import { findOvertimeRate, listOvertimeEntries, saveOvertimeEntry } from './overtimeRepository';

const buildEntry = (date, changes) => ({
    id: date,
    date,
    durationMinutes: 60,
    note: null,
    hourlyRateKurus: 1655,
    ...changes,
});

const createDatabaseWith = async entries => {
    const database = await createMigratedDatabase();
    for (const entry of entries) {
        await saveOvertimeEntry(database, entry);
    }
    return database;
};

test('lists the first and last day of a month and no other month', async () => {
    const dates = ['2026-11-01', '2026-10-31', '2026-10-01', '2026-09-30'];
    const database = await createDatabaseWith(dates.map(date => buildEntry(date)));

    const entries = await listOvertimeEntries(database, '2026-10');

    expect(entries.map(entry => entry.date)).toEqual(['2026-10-01', '2026-10-31']);
});

test('finds the last earlier rate for a month without entries', async () => {
    const database = await createDatabaseWith([
        buildEntry('2026-08-03'),
        buildEntry('2027-01-04', { hourlyRateKurus: 1985 }),
    ]);

    expect(await findOvertimeRate(database, '2026-10')).toBe(1655);
});

test('rejects a national ID in the note', async () => {
    await expect(createDatabaseWith([buildEntry('2026-10-01', { note: '12345678901' })])).rejects.toThrow(
        'national ID',
    );
});
