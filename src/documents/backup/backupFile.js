// Writes and reads the backup file. docs/data-formats.md describes its format.
import * as v from 'valibot';
import { toDateString } from '../../utils/dates';
import { findInconsistentTable } from './backupConsistency';
import { BACKUP_VERSION, NATIONAL_ID_ISSUE, backupSchema } from './backupSchema';

export const MAX_BACKUP_MEGABYTES = 20;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const FORMAT_NAME = 'katsayi-backup';

/** `problem` names the cause and its message in the locale file. `tableName` and `rowIndex` locate it, if known. */
export class BackupError extends Error {
    constructor(problem, { tableName, rowIndex } = {}) {
        super(`Backup file rejected: problem ${problem}, table ${tableName}, row index ${rowIndex}`);
        this.name = 'BackupError';
        this.problem = problem;
        this.tableName = tableName;
        this.rowIndex = rowIndex;
    }
}

const escapeCharacter = character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const buildBackupFileName = now => `katsayi-yedek-${toDateString(now)}.json`;

/** The text is pure ASCII, so an editor that saves it in a Windows code page cannot damage Turkish letters. */
export const buildBackupText = ({ settings, tables }, now) =>
    JSON.stringify({
        format: FORMAT_NAME,
        version: BACKUP_VERSION,
        createdAt: now.toISOString(),
        settings,
        tables,
    }).replace(/[\u0080-\uffff]/g, escapeCharacter);

export const assertBackupSize = byteCount => {
    if (byteCount > MAX_BACKUP_BYTES) {
        throw new BackupError('tooLarge');
    }
};

const parseJson = text => {
    try {
        // trim() also removes a byte order mark.
        return JSON.parse(text.trim());
    } catch {
        const isIncompleteBackup = text.includes(FORMAT_NAME) || text.trim() === '';
        throw new BackupError(isIncompleteBackup ? 'truncated' : 'foreign');
    }
};

// Version 2 adds plannedInYear to each leave. `json` is not validated yet, so a damaged table is left to the schema.
const upgradeBackup = json => {
    if (json.version !== 1) {
        return json;
    }
    const rows = json.tables?.leaves;
    const leaves = Array.isArray(rows) ? rows.map(row => ({ ...row, plannedInYear: null })) : rows;
    return { ...json, version: 2, tables: { ...json.tables, leaves } };
};

const toBackupError = issue => {
    const [section, tableName, rowIndex] = issue.path.map(step => step.key);
    const location = section === 'tables' ? { tableName, rowIndex } : { tableName: section };
    return new BackupError(issue.message === NATIONAL_ID_ISSUE ? 'nationalId' : 'damaged', location);
};

/** Validates the whole file and returns { createdAt, settings, tables }, or throws a BackupError. */
export const parseBackupText = text => {
    // Some Android file providers report no size, so the size is checked again here.
    assertBackupSize(text.length);
    const json = parseJson(text);
    if (json?.format !== FORMAT_NAME) {
        throw new BackupError('foreign');
    }
    if (json.version > BACKUP_VERSION) {
        throw new BackupError('newerVersion');
    }
    // U+FFFD marks bytes that were not UTF-8; the letters that they stood for are lost.
    if (text.includes('\ufffd')) {
        throw new BackupError('encoding');
    }

    const { success, output, issues } = v.safeParse(backupSchema, upgradeBackup(json), { abortEarly: true });
    if (!success) {
        throw toBackupError(issues[0]);
    }
    const tableName = findInconsistentTable(output.tables);
    if (tableName) {
        throw new BackupError('damaged', { tableName });
    }
    return output;
};
