import { BACKUP_SETTINGS_COLUMNS, BACKUP_TABLE_NAMES } from '../documents/backup/backupSchema';
import { buildInsertCommand } from './commands';
import { buildSettingsUpdateCommand } from './settingsRepository';

/** Returns { settings, tables }: all of the user's data as it is stored, without the premium status. */
export const readUserData = async database => {
    const readRows = async sql => (await database.execute(sql)).rows;
    const [settings] = await readRows(`SELECT ${BACKUP_SETTINGS_COLUMNS.join(', ')} FROM settings`);
    const tables = {};
    for (const tableName of BACKUP_TABLE_NAMES) {
        tables[tableName] = await readRows(`SELECT * FROM ${tableName} ORDER BY rowid`);
    }
    return { settings, tables };
};

/** Replaces all of the user's data with a backup from parseBackupText, in one transaction. */
export const replaceUserData = (database, { settings, tables, createdAt }) =>
    database.executeBatch([
        ...[...BACKUP_TABLE_NAMES].reverse().map(tableName => ({ sql: `DELETE FROM ${tableName}` })),
        ...BACKUP_TABLE_NAMES.flatMap(tableName =>
            tables[tableName].map(row => buildInsertCommand(tableName, row)),
        ),
        buildSettingsUpdateCommand({ ...settings, disclaimerAccepted: true, lastBackupAt: createdAt }),
    ]);
