import { assertNoNationalId } from '../domain/nationalId';
import { groupBy } from '../utils/collections';
import { buildDeleteCommand, buildInsertCommand, buildUpsertCommand } from './commands';

// SQLite reads a negative LIMIT as no limit.
const NO_LIMIT = -1;

/** Lists the newest `limit` months, or all of them, newest first. Each has its itemCount but not its items. */
export const listSalaryMonths = async (database, limit = NO_LIMIT) => {
    const { rows } = await database.execute(
        `SELECT *, (SELECT COUNT(*) FROM salary_items WHERE monthId = salary_months.id) AS itemCount
        FROM salary_months ORDER BY month DESC LIMIT ?`,
        [limit],
    );
    return rows.map(row => ({ ...row, isRaiseMonth: Boolean(row.isRaiseMonth) }));
};

export const listSalaryItems = async (database, monthId) => {
    const { rows } = await database.execute(
        'SELECT id, kind, label, amountKurus FROM salary_items WHERE monthId = ? ORDER BY sortIndex',
        [monthId],
    );
    return rows;
};

/** Lists every month with its `items`, newest first. */
export const listSalaryMonthsWithItems = async database => {
    const salaryMonths = await listSalaryMonths(database);
    const { rows } = await database.execute('SELECT * FROM salary_items ORDER BY monthId, sortIndex');
    const itemsByMonthId = groupBy(rows, item => item.monthId);
    return salaryMonths.map(salaryMonth => ({
        ...salaryMonth,
        items: itemsByMonthId.get(salaryMonth.id) ?? [],
    }));
};

/** Inserts or updates a month and replaces its items, in one transaction. */
export const saveSalaryMonth = async (database, { items, ...salaryMonth }) => {
    assertNoNationalId(items.map(item => item.label));
    await database.executeBatch([
        buildUpsertCommand('salary_months', salaryMonth),
        { sql: 'DELETE FROM salary_items WHERE monthId = ?', parameters: [salaryMonth.id] },
        ...items.map((item, sortIndex) =>
            buildInsertCommand('salary_items', { ...item, monthId: salaryMonth.id, sortIndex }),
        ),
    ]);
};

/** The month's items are deleted with it, through their foreign key. */
export const deleteSalaryMonth = async (database, id) => {
    await database.executeBatch([buildDeleteCommand('salary_months', id)]);
};
