import { buildDeleteCommand, buildUpsertCommand } from './commands';

/** Lists the leaves that have a day from startDate to endDate, earliest first. */
export const listLeaves = async (database, startDate, endDate) => {
    // Leaves never overlap, so the indexed endDate gives the same order as startDate.
    const { rows } = await database.execute(
        'SELECT id, startDate, endDate FROM leaves WHERE endDate >= ? AND startDate <= ? ORDER BY endDate',
        [startDate, endDate],
    );
    return rows;
};

/** Reads the leaves and carryovers of all years, because each year's balance depends on the year before. */
export const getLeaveRecords = async database => {
    const leaves = await database.execute('SELECT * FROM leaves ORDER BY endDate');
    const carryovers = await database.execute('SELECT year, dayCount FROM leave_carryovers ORDER BY year');
    return { leaves: leaves.rows, carryovers: carryovers.rows };
};

const buildCarryoverCommand = ({ year, dayCount }) =>
    dayCount === null
        ? { sql: 'DELETE FROM leave_carryovers WHERE year = ?', parameters: [year] }
        : buildUpsertCommand('leave_carryovers', { year, dayCount }, 'year');

/** Inserts or updates a leave. The same batch deletes `removedShiftIds`. */
export const saveLeave = async (
    database,
    { id, startDate, endDate, plannedInYear = null },
    { removedShiftIds = [] } = {},
) => {
    const leavesInRange = await listLeaves(database, startDate, endDate);
    if (leavesInRange.some(leave => leave.id !== id)) {
        throw new Error(`The leave from ${startDate} to ${endDate} overlaps a stored leave`);
    }
    await database.executeBatch([
        ...removedShiftIds.map(shiftId => buildDeleteCommand('shift_entries', shiftId)),
        buildUpsertCommand('leaves', { id, startDate, endDate, plannedInYear }),
    ]);
};

export const deleteLeave = async (database, id) => {
    await database.executeBatch([buildDeleteCommand('leaves', id)]);
};

/** A null `dayCount` removes the entered value, so that the year's carryover is derived again. */
export const saveCarryover = async (database, carryover) => {
    await database.executeBatch([buildCarryoverCommand(carryover)]);
};
