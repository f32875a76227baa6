// The entries of one month share one hourly rate.
import { assertNoNationalId } from '../domain/nationalId';
import { getFirstDate, getLastDate, getMonth } from '../utils/dates';
import { buildDeleteCommand, buildUpsertCommand } from './commands';

const getDateRange = month => [getFirstDate(month), getLastDate(month)];

export const listOvertimeEntries = async (database, month) => {
    const { rows } = await database.execute(
        'SELECT * FROM overtime_entries WHERE date BETWEEN ? AND ? ORDER BY date, rowid',
        getDateRange(month),
    );
    return rows;
};

/** Returns the rate in kuruş of the newest entry in or before `month`, or null. */
export const findOvertimeRate = async (database, month) => {
    const { rows } = await database.execute(
        'SELECT hourlyRateKurus FROM overtime_entries WHERE date <= ? ORDER BY date DESC LIMIT 1',
        [getLastDate(month)],
    );
    return rows[0]?.hourlyRateKurus ?? null;
};

/** Inserts or updates `entry`. In a month that already has entries, it takes their rate in place of its own. */
export const saveOvertimeEntry = async (database, entry) => {
    assertNoNationalId([entry.note]);
    const monthEntries = await listOvertimeEntries(database, getMonth(entry.date));
    const { hourlyRateKurus } = monthEntries.at(-1) ?? entry;
    await database.executeBatch([buildUpsertCommand('overtime_entries', { ...entry, hourlyRateKurus })]);
};

export const updateOvertimeRate = async (database, month, hourlyRateKurus) => {
    await database.executeBatch([
        {
            sql: 'UPDATE overtime_entries SET hourlyRateKurus = ? WHERE date BETWEEN ? AND ?',
            parameters: [hourlyRateKurus, ...getDateRange(month)],
        },
    ]);
};

export const deleteOvertimeEntry = async (database, id) => {
    await database.executeBatch([buildDeleteCommand('overtime_entries', id)]);
};
