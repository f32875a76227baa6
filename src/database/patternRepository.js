import { CUSTOM_PATTERN_KEY } from '../domain/patterns/cycles';
import {
    CONFLICT_MODES,
    findBlockingRun,
    findRangeError,
    listPlannedShifts,
    planPatternDays,
} from '../domain/patterns/patternPlan';
import { groupBy } from '../utils/collections';
import { buildDeleteCommand } from './commands';
import { listLeaves } from './leaveRepository';
import { listShiftEntries } from './shiftRepository';

const ENTRY_COLUMNS = 'id, date, start, "end", typeId, note, patternRunId';

/**
 * Lists the runs newest first, with the number of entries that undoing each would remove (entryCount), restore
 * (replacedCount) and restore on a leave day (replacedOnLeaveCount).
 */
export const listPatternRuns = async database => {
    const { rows } = await database.execute(
        `SELECT id, sequenceNumber, patternKey, startDate, endDate,
            (SELECT COUNT(*) FROM shift_entries WHERE patternRunId = run.id) AS entryCount,
            (SELECT COUNT(*) FROM replaced_shift_entries WHERE replacedByRunId = run.id) AS replacedCount,
            (SELECT COUNT(*) FROM replaced_shift_entries AS entry
                JOIN leaves ON entry.date BETWEEN leaves.startDate AND leaves.endDate
                WHERE replacedByRunId = run.id) AS replacedOnLeaveCount
        FROM pattern_runs AS run ORDER BY sequenceNumber DESC`,
    );
    return rows;
};

export const countPatternRuns = async database => {
    const { rows } = await database.execute('SELECT COUNT(*) AS runCount FROM pattern_runs');
    return rows[0].runCount;
};

/** Returns the cycle of the newest run of a custom pattern, or an empty cycle. */
export const getLastCustomCycle = async database => {
    const { rows } = await database.execute(
        'SELECT cycleJson FROM pattern_runs WHERE patternKey = ? ORDER BY sequenceNumber DESC LIMIT 1',
        [CUSTOM_PATTERN_KEY],
    );
    return rows.length > 0 ? JSON.parse(rows[0].cycleJson) : [];
};

const buildRunInsertCommand = (runId, { patternKey, cycle, startDate, endDate }, createdAt) => ({
    sql: `INSERT INTO pattern_runs (id, sequenceNumber, patternKey, cycleJson, startDate, endDate, createdAt)
        SELECT ?, COALESCE(MAX(sequenceNumber), 0) + 1, ?, ?, ?, ?, ? FROM pattern_runs`,
    parameters: [runId, patternKey, JSON.stringify(cycle), startDate, endDate, createdAt],
});

const buildReplaceCommands = (runId, { startDate, endDate }) => [
    {
        sql: `INSERT INTO replaced_shift_entries (${ENTRY_COLUMNS}, replacedByRunId)
            SELECT ${ENTRY_COLUMNS}, ? FROM shift_entries WHERE date BETWEEN ? AND ?`,
        parameters: [runId, startDate, endDate],
    },
    { sql: 'DELETE FROM shift_entries WHERE date BETWEEN ? AND ?', parameters: [startDate, endDate] },
];

// One statement inserts all entries that share their times and type. Their ids and dates are one JSON parameter.
const buildEntryInsertCommands = (runId, entries) => {
    const groups = groupBy(entries, ({ start, end, typeId }) => `${start} ${end} ${typeId}`);
    return [...groups.values()].map(group => {
        const { start, end, typeId } = group[0];
        const datesById = Object.fromEntries(group.map(({ id, date }) => [id, date]));
        return {
            sql: `INSERT INTO shift_entries (${ENTRY_COLUMNS})
                SELECT key, value, ?, ?, ?, NULL, ? FROM json_each(?)`,
            parameters: [start, end, typeId, runId, JSON.stringify(datesById)],
        };
    });
};

/**
 * Writes a run of `pattern`, { patternKey, cycle, startIndex, startDate, endDate }, in one transaction.
 * Returns { runId, entryCount }.
 */
export const applyPattern = async ({ database, createId, clock }, pattern, conflictMode) => {
    const { startDate, endDate } = pattern;
    if (findRangeError(pattern)) {
        throw new RangeError(`Invalid pattern range: startDate ${startDate}, endDate ${endDate}`);
    }
    const isReplacing = conflictMode === CONFLICT_MODES.REPLACE;
    const leaves = await listLeaves(database, startDate, endDate);
    const keptEntries = isReplacing ? [] : await listShiftEntries(database, startDate, endDate);
    const shifts = listPlannedShifts(planPatternDays(pattern, leaves), keptEntries);
    if (shifts.length === 0) {
        throw new RangeError(`The pattern adds no entry from ${startDate} to ${endDate}`);
    }

    const runId = createId();
    const entries = shifts.map(shift => ({ id: createId(), ...shift }));
    await database.executeBatch([
        buildRunInsertCommand(runId, pattern, clock.now().toISOString()),
        ...(isReplacing ? buildReplaceCommands(runId, pattern) : []),
        ...buildEntryInsertCommands(runId, entries),
    ]);
    return { runId, entryCount: entries.length };
};

/** Removes a run with its entries and restores the entries that it replaced, in one transaction. */
export const undoPatternRun = async (database, runId) => {
    const runs = await listPatternRuns(database);
    const run = runs.find(({ id }) => id === runId);
    const blockingRun = run && findBlockingRun(run, runs);
    if (blockingRun) {
        throw new Error(`Pattern run ${runId} overlaps the newer run ${blockingRun.id}`);
    }
    await database.executeBatch([
        {
            sql: `INSERT INTO shift_entries (${ENTRY_COLUMNS})
                SELECT ${ENTRY_COLUMNS} FROM replaced_shift_entries WHERE replacedByRunId = ?`,
            parameters: [runId],
        },
        // ON DELETE CASCADE removes the run's entries and its rows in replaced_shift_entries.
        buildDeleteCommand('pattern_runs', runId),
    ]);
};
