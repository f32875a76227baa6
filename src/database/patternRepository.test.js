import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createMigratedDatabase, readAllTables, readRows } from '../../__tests__/support/testDatabase';
import seededTypes from '../data/shiftTypes.json';
import { buildPresetCycle } from '../domain/patterns/cycles';
import { CONFLICT_MODES } from '../domain/patterns/patternPlan';
import { addDays, toTimeString } from '../utils/dates';
import { buildInsertCommand, buildUpdateCommand } from './commands';
import { applyPattern, getLastCustomCycle, listPatternRuns, undoPatternRun } from './patternRepository';
import { listShiftEntries, saveShiftEntries } from './shiftRepository';

const { REPLACE, KEEP } = CONFLICT_MODES;

const buildEntry = (date, fields) => ({
    id: randomUUID(),
    date,
    start: '16:00',
    end: '08:00',
    typeId: seededTypes.duty16.id,
    note: 'Ayşe’nin yerine',
    patternRunId: null,
    ...fields,
});

const buildPattern = (startDate, endDate, fields) => ({
    patternKey: 'on12Off36',
    cycle: buildPresetCycle('on12Off36', '08:00'),
    startIndex: 0,
    startDate,
    endDate,
    ...fields,
});

const FIVE_DAY_PATTERN = buildPattern('2026-11-01', '2026-11-05');

const createServices = async (entries = []) => {
    const database = await createMigratedDatabase();
    for (const entry of entries) {
        await saveShiftEntries(database, [entry]);
    }
    return { database, createId: randomUUID, clock: { now: () => new Date('2026-10-14T06:00:00Z') } };
};

const listEntries = database => listShiftEntries(database, '2026-01-01', '2028-12-31');

const listEntryStarts = async database =>
    (await listEntries(database)).map(({ date, start }) => `${date} ${start}`);

const addFailingTrigger = (database, event) =>
    database.execute(`CREATE TRIGGER fail_write BEFORE ${event} BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

describe('applyPattern', () => {
    test('replaces every entry in the range, rest days included, and none outside it', async () => {
        const dates = ['2026-10-31', '2026-11-01', '2026-11-02', '2026-11-05', '2026-11-06'];
        const services = await createServices(dates.map(date => buildEntry(date)));

        await applyPattern(services, FIVE_DAY_PATTERN, REPLACE);

        expect(await listEntryStarts(services.database)).toEqual([
            '2026-10-31 16:00',
            '2026-11-01 08:00',
            '2026-11-03 08:00',
            '2026-11-05 08:00',
            '2026-11-06 16:00',
        ]);
    });

    test('skips the dates that have an entry when keeping them', async () => {
        const services = await createServices([buildEntry('2026-11-03')]);

        await applyPattern(services, FIVE_DAY_PATTERN, KEEP);

        expect(await listEntryStarts(services.database)).toEqual([
            '2026-11-01 08:00',
            '2026-11-03 16:00',
            '2026-11-05 08:00',
        ]);
    });

    test('adds no entry on a leave day', async () => {
        const services = await createServices();
        await services.database.executeBatch([
            buildInsertCommand('leaves', { id: 'leave', startDate: '2026-10-26', endDate: '2026-11-03' }),
        ]);

        await applyPattern(services, FIVE_DAY_PATTERN, REPLACE);

        expect(await listEntryStarts(services.database)).toEqual(['2026-11-05 08:00']);
    });

    test('writes a shift on each of 366 days in one batch', async () => {
        const services = await createServices();
        const executeBatch = jest.spyOn(services.database, 'executeBatch');
        const cycle = FIVE_DAY_PATTERN.cycle.slice(0, 1);

        await applyPattern(services, buildPattern('2026-11-01', '2027-11-01', { cycle }), REPLACE);

        expect(await listEntries(services.database)).toHaveLength(366);
        expect(executeBatch).toHaveBeenCalledTimes(1);
    });

    test('rejects a range of 367 days', async () => {
        const pattern = buildPattern('2026-11-01', '2027-11-02');

        await expect(applyPattern(await createServices(), pattern, KEEP)).rejects.toThrow(
            'Invalid pattern range',
        );
    });

    test('rejects a run that would add no entry', async () => {
        const pattern = buildPattern('2026-11-01', '2026-11-01', { startIndex: 1 });

        await expect(applyPattern(await createServices(), pattern, REPLACE)).rejects.toThrow('adds no entry');
    });

    test('changes nothing when a write fails in the middle of the batch', async () => {
        const services = await createServices([buildEntry('2026-11-02')]);
        await addFailingTrigger(services.database, "INSERT ON shift_entries WHEN NEW.date = '2026-11-03'");
        const tablesBefore = await readAllTables(services.database);

        await expect(applyPattern(services, FIVE_DAY_PATTERN, REPLACE)).rejects.toThrow('disk full');

        expect(await readAllTables(services.database)).toEqual(tablesBefore);
    });
});

describe('undoPatternRun', () => {
    test('restores a replaced entry with its id and note', async () => {
        const entry = buildEntry('2026-11-03');
        const services = await createServices([entry]);
        const { runId } = await applyPattern(services, FIVE_DAY_PATTERN, REPLACE);

        await undoPatternRun(services.database, runId);

        expect(await listEntries(services.database)).toEqual([entry]);
    });

    test('keeps an entry that the user edited', async () => {
        const services = await createServices();
        const { runId } = await applyPattern(services, FIVE_DAY_PATTERN, KEEP);
        const [firstEntry] = await listEntries(services.database);
        await saveShiftEntries(services.database, [{ ...firstEntry, start: '09:00', patternRunId: null }]);

        await undoPatternRun(services.database, runId);

        expect(await listEntryStarts(services.database)).toEqual(['2026-11-01 09:00']);
    });

    test('restores a replaced entry whose type was archived since', async () => {
        const entry = buildEntry('2026-11-02');
        const services = await createServices([entry]);
        const { runId } = await applyPattern(services, FIVE_DAY_PATTERN, REPLACE);
        await services.database.executeBatch([
            buildUpdateCommand('shift_types', entry.typeId, { isArchived: true }),
        ]);

        await undoPatternRun(services.database, runId);

        expect(await listEntries(services.database)).toEqual([entry]);
    });

    test('rejects a run that a newer run overlaps', async () => {
        const services = await createServices();
        const { runId } = await applyPattern(services, FIVE_DAY_PATTERN, KEEP);
        await applyPattern(services, buildPattern('2026-11-05', '2026-11-09'), REPLACE);

        await expect(undoPatternRun(services.database, runId)).rejects.toThrow('overlaps the newer run');
    });

    test('leaves a newer run in another range as it is', async () => {
        const services = await createServices();
        const { runId } = await applyPattern(services, FIVE_DAY_PATTERN, KEEP);
        await applyPattern(services, buildPattern('2026-11-06', '2026-11-07'), REPLACE);

        await undoPatternRun(services.database, runId);

        expect(await listEntryStarts(services.database)).toEqual(['2026-11-06 08:00']);
    });

    test('restores nothing twice when it is repeated', async () => {
        const services = await createServices([buildEntry('2026-11-03')]);
        const { runId } = await applyPattern(services, FIVE_DAY_PATTERN, REPLACE);

        await undoPatternRun(services.database, runId);
        await undoPatternRun(services.database, runId);

        expect(await readRows(services.database, 'shift_entries')).toHaveLength(1);
    });

    test('changes nothing when a write fails in the middle of the batch', async () => {
        const services = await createServices([buildEntry('2026-11-02')]);
        const { runId } = await applyPattern(services, FIVE_DAY_PATTERN, REPLACE);
        await addFailingTrigger(services.database, "DELETE ON shift_entries WHEN OLD.date = '2026-11-03'");
        const tablesBefore = await readAllTables(services.database);

        await expect(undoPatternRun(services.database, runId)).rejects.toThrow('disk full');

        expect(await readAllTables(services.database)).toEqual(tablesBefore);
    });

    test('restores any calendar exactly after each of several runs', async () => {
        const dateArbitrary = fc.nat(60).map(dayCount => addDays('2026-10-01', dayCount));
        const timeArbitrary = fc.nat(1439).map(toTimeString);
        const shiftFields = {
            typeId: fc.constantFrom(...Object.values(seededTypes).map(type => type.id)),
            start: timeArbitrary,
            end: timeArbitrary,
        };
        const entryArbitrary = fc.record({
            ...shiftFields,
            date: dateArbitrary,
            note: fc.option(fc.string()),
        });
        const runArbitrary = fc.record({
            shift: fc.record(shiftFields),
            otherDays: fc.array(fc.option(fc.record(shiftFields), { freq: 2 })),
            startDate: dateArbitrary,
            extraDayCount: fc.nat(365),
            conflictMode: fc.constantFrom(REPLACE, KEEP),
        });
        const runsArbitrary = fc.array(runArbitrary, { minLength: 1, maxLength: 3 });

        const property = fc.asyncProperty(fc.array(entryArbitrary), runsArbitrary, async (entries, runs) => {
            const services = await createServices(entries.map(entry => buildEntry(entry.date, entry)));
            const history = [];
            for (const { shift, otherDays, startDate, extraDayCount, conflictMode } of runs) {
                const tablesBefore = await readAllTables(services.database);
                // Keeping entries needs a free date, and the cycle's first day is the one that always has a shift.
                fc.pre(
                    conflictMode === REPLACE ||
                        !tablesBefore.shift_entries.some(row => row.date === startDate),
                );
                const pattern = buildPattern(startDate, addDays(startDate, extraDayCount), {
                    cycle: [shift, ...otherDays],
                });
                const { runId } = await applyPattern(services, pattern, conflictMode);
                history.unshift({ runId, tablesBefore });
            }

            for (const { runId, tablesBefore } of history) {
                await undoPatternRun(services.database, runId);
                expect(await readAllTables(services.database)).toEqual(tablesBefore);
            }
        });

        await fc.assert(property);
    });
});

test('lists the runs newest first with their entry counts', async () => {
    const services = await createServices([buildEntry('2026-11-02')]);
    await applyPattern(services, buildPattern('2026-12-01', '2026-12-01'), KEEP);
    await applyPattern(services, FIVE_DAY_PATTERN, REPLACE);

    expect(await listPatternRuns(services.database)).toMatchObject([
        { startDate: '2026-11-01', entryCount: 3, replacedCount: 1 },
        { startDate: '2026-12-01', entryCount: 1, replacedCount: 0 },
    ]);
});

test('returns the last custom cycle after a later preset run', async () => {
    const services = await createServices();
    const cycle = [{ typeId: seededTypes.onCall.id, start: '17:00', end: '07:00' }, null, null];
    await applyPattern(
        services,
        buildPattern('2026-12-01', '2026-12-31', { patternKey: 'custom', cycle }),
        KEEP,
    );
    await applyPattern(services, FIVE_DAY_PATTERN, KEEP);

    expect(await getLastCustomCycle(services.database)).toEqual(cycle);
});
