/** Lists the leaves that have a day from startDate to endDate, earliest first. */
export const listLeaves = async (database, startDate, endDate) => {
    // Leaves never overlap, so the indexed endDate gives the same order as startDate.
    const { rows } = await database.execute(
        'SELECT id, startDate, endDate FROM leaves WHERE endDate >= ? AND startDate <= ? ORDER BY endDate',
        [startDate, endDate],
    );
    return rows;
};
