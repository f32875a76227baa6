import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { buildSampleData } from '../dev/sampleData';
import { generateYears } from '../dev/sampleData/generateYears';
import { seedServices } from '../dev/seedServices';
import { readUserData, replaceUserData } from '../src/database/backupRepository';
import { recreateDatabase } from '../src/database/schema';
import { BackupError, buildBackupText, parseBackupText } from '../src/documents/backup/backupFile';
import { PROFESSIONS } from '../src/domain/profile';
import { readAllTables } from './support/testDatabase';
import { createTestServices } from './support/testServices';
import { userDataArbitrary } from './support/userDataArbitrary';

const NOW = new Date('2026-10-14T06:00:00.000Z');
const SAMPLE_OPTIONS = { today: '2026-10-14', createId: randomUUID };

let services;

beforeAll(async () => {
    services = await createTestServices();
});

const exportSeededData = async ({ settings, tables }) => {
    await seedServices(services, { settings: { ...settings, lastBackupAt: NOW.toISOString() }, tables });
    return buildBackupText(await readUserData(services.database), NOW);
};

const expectRoundTrip = async userData => {
    const text = await exportSeededData(userData);
    const tablesBefore = await readAllTables(services.database);

    await recreateDatabase(services.database);
    await replaceUserData(services.database, parseBackupText(text));

    expect(await readAllTables(services.database)).toEqual(tablesBefore);
};

const replaceCharacters = (text, { position, deletedCount, insertedText }) => {
    const index = position % text.length;
    return text.slice(0, index) + insertedText + text.slice(index + deletedCount);
};

const mutationArbitrary = fc.record({
    position: fc.noBias(fc.nat()),
    deletedCount: fc.constantFrom(0, 1, 1, 1, 40, 1000000),
    insertedText: fc.constantFrom('', '0', '9', '-', 'x', '"', ',', '}', 'null'),
});

test('export, delete all data and import restores every table', async () => {
    await fc.assert(fc.asyncProperty(userDataArbitrary, expectRoundTrip), { numRuns: 60 });
});

test.each(PROFESSIONS)('restores the sample data of the profession %s', profession =>
    expectRoundTrip(buildSampleData({ profession, ...SAMPLE_OPTIONS })),
);

test('restores ten years of records', () =>
    expectRoundTrip({ tables: generateYears({ yearCount: 10, ...SAMPLE_OPTIONS }) }));

test('a mutated file imports whole or is rejected before any write', async () => {
    const [userData] = fc.sample(userDataArbitrary, 1);
    const text = await exportSeededData(userData);

    await fc.assert(
        fc.asyncProperty(mutationArbitrary, async mutation => {
            const mutatedText = replaceCharacters(text, mutation);
            const tablesBefore = await readAllTables(services.database);
            try {
                await replaceUserData(services.database, parseBackupText(mutatedText));
            } catch (error) {
                expect(error).toBeInstanceOf(BackupError);
                expect(await readAllTables(services.database)).toEqual(tablesBefore);
                return;
            }
            const { settings, tables } = JSON.parse(mutatedText);
            expect(await readUserData(services.database)).toEqual({ settings, tables });
        }),
        { numRuns: 600 },
    );
});

test('a failure in the middle of an import changes nothing', async () => {
    const backup = parseBackupText(
        await exportSeededData(buildSampleData({ profession: 'health', ...SAMPLE_OPTIONS })),
    );
    await seedServices(services, buildSampleData({ profession: 'teacher', ...SAMPLE_OPTIONS }));
    const tablesBefore = await readAllTables(services.database);
    backup.tables.salary_items.push({ ...backup.tables.salary_items[0] });

    await expect(replaceUserData(services.database, backup)).rejects.toThrow('UNIQUE');

    expect(await readAllTables(services.database)).toEqual(tablesBefore);
});
