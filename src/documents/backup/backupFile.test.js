import { readFixture } from '../../../__tests__/support/testDatabase';
import { buildBackupText, parseBackupText } from './backupFile';

const BACKUP_TEXT = readFixture('backup-v2.json');

const editBackup = editJson => {
    const json = JSON.parse(BACKUP_TEXT);
    editJson(json);
    return JSON.stringify(json);
};

const editFirstRow = (tableName, changes) =>
    editBackup(json => Object.assign(json.tables[tableName][0], changes));

const expectRejection = (text, expectedError) =>
    expect(() => parseBackupText(text)).toThrow(expect.objectContaining(expectedError));

test('reads a version 1 file whole', () => {
    const text = readFixture('backup-v1.json');
    const expectedBackup = { ...JSON.parse(text), version: 2 };
    expectedBackup.tables.leaves[0].plannedInYear = null;

    expect(parseBackupText(text)).toEqual(expectedBackup);
});

test('reads a version 2 file whole', () => {
    expect(parseBackupText(BACKUP_TEXT)).toEqual(JSON.parse(BACKUP_TEXT));
});

test('writes only ASCII characters', () => {
    expect(buildBackupText(parseBackupText(BACKUP_TEXT), new Date())).toMatch(/^[ -~]+$/);
});

test('reads the same file after a Windows editor added a BOM, CRLF and indentation', () => {
    const editedText = `\ufeff${JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')}\n`.replace(
        /\n/g,
        '\r\n',
    );

    expect(parseBackupText(editedText)).toEqual(parseBackupText(BACKUP_TEXT));
});

test.each([
    ['a file cut in half', BACKUP_TEXT.slice(0, 2000), 'truncated'],
    ['an empty file', '', 'truncated'],
    ['a CSV file', 'Ay;Net\r\n2026-09;78400,00', 'foreign'],
    ['the JSON of another app', '{"version":1,"shifts":[]}', 'foreign'],
    ['JSON null', 'null', 'foreign'],
    ['a newer version', editBackup(json => Object.assign(json, { version: 3 })), 'newerVersion'],
    ['letters lost to another encoding', editFirstRow('salary_items', { label: 'D\ufffdner' }), 'encoding'],
    ['text over 20 MB', BACKUP_TEXT.padEnd(21 * 1024 * 1024), 'tooLarge'],
])('names the problem of %s', (_description, text, problem) => {
    expectRejection(text, { problem });
});

test.each([
    ['shift_entries', { date: '2026-02-30' }],
    ['shift_entries', { start: '24:00' }],
    ['shift_entries', { typeId: 'missing-type' }],
    ['shift_entries', { unknownColumn: 1 }],
    ['salary_months', { netKurus: 100.5 }],
    ['salary_items', { monthId: 'missing-month' }],
    ['saved_calculations', { inputsJson: '{}' }],
    ['petition_drafts', { templateId: 'missingTemplate' }],
    ['petition_drafts', { valuesJson: '{"reason":"11111111110","reason":"Taşınma"}' }],
    ['pattern_runs', { cycleJson: '[null' }],
    ['leaves', { endDate: '2027-08-14' }],
])('rejects a row of %s with %j', (tableName, changes) => {
    expectRejection(editFirstRow(tableName, changes), { problem: 'damaged', tableName });
});

test('rejects two salary records of one month', () => {
    const text = editBackup(({ tables }) =>
        tables.salary_months.push({ ...tables.salary_months[0], id: 'copy' }),
    );

    expectRejection(text, { problem: 'damaged', tableName: 'salary_months' });
});

test('rejects overlapping leaves', () => {
    const text = editBackup(({ tables }) =>
        tables.leaves.push({ id: 'second', startDate: '2026-08-14', endDate: '2026-08-20' }),
    );

    expectRejection(text, { problem: 'damaged', tableName: 'leaves' });
});

test('rejects a file that tries to set the premium status', () => {
    const text = editBackup(({ settings }) => Object.assign(settings, { premiumActive: 1 }));

    expectRejection(text, { problem: 'damaged', tableName: 'settings' });
});

test.each([
    ['saved_calculations', { title: '11111111110' }],
    [
        'saved_calculations',
        { inputsJson: '{"currentNet":"11111111110","raisePercent":"","inflationPercent":""}' },
    ],
    ['overtime_entries', { note: 'TC 111 111 111 10' }],
    ['shift_types', { name: '11111111110' }],
    ['shift_entries', { note: '11111111110' }],
    ['replaced_shift_entries', { note: '11111111110' }],
    ['salary_items', { label: '11111111110' }],
    ['petition_drafts', { valuesJson: '{"reason":"11111111110"}' }],
])('rejects a national ID in %s: %j', (tableName, changes) => {
    expectRejection(editFirstRow(tableName, changes), { problem: 'nationalId', tableName, rowIndex: 0 });
});

test('rejects a national ID in the Profile', () => {
    const text = editBackup(({ settings }) => Object.assign(settings, { registryNo: '11111111110' }));

    expectRejection(text, { problem: 'nationalId', tableName: 'settings' });
});

test('accepts a row id with a run of 11 digits', () => {
    const id = '0f1e2d3c-0000-4000-8000-a11111111110';

    expect(parseBackupText(editFirstRow('leaves', { id })).tables.leaves[0].id).toBe(id);
});
