// Rules that span the rows of a backup. They run after each row has passed its schema.
import { MAX_SALARY_ITEM_COUNT } from '../../domain/salary/salaryItems';
import { groupBy } from '../../utils/collections';
import { getMonth } from '../../utils/dates';

const collectValues = (rows, column) => new Set(rows.map(row => row[column]));

const isUnique = (rows, column) => collectValues(rows, column).size === rows.length;

const hasReferencedRows = (rows, column, referencedRows) => {
    const ids = collectValues(referencedRows, 'id');
    return rows.every(row => row[column] === null || ids.has(row[column]));
};

const isEveryGroup = (rows, getKey, isValidGroup) => [...groupBy(rows, getKey).values()].every(isValidGroup);

const hasEntryReferences = (entries, tables) =>
    hasReferencedRows(entries, 'typeId', tables.shift_types) &&
    hasReferencedRows(entries, 'patternRunId', tables.pattern_runs);

const areDisjoint = leaves => {
    const sortedLeaves = [...leaves].sort((first, second) => (first.startDate < second.startDate ? -1 : 1));
    return sortedLeaves.every(
        (leave, index) => index === 0 || sortedLeaves[index - 1].endDate < leave.startDate,
    );
};

const TABLE_RULES = {
    overtime_entries: rows =>
        isEveryGroup(
            rows,
            entry => getMonth(entry.date),
            entries => collectValues(entries, 'hourlyRateKurus').size === 1,
        ),
    shift_types: rows => rows.some(type => !type.isArchived),
    pattern_runs: rows => isUnique(rows, 'sequenceNumber'),
    shift_entries: hasEntryReferences,
    // Undoing a run moves these rows back into shift_entries, so the two tables share one set of ids.
    replaced_shift_entries: (rows, tables) =>
        hasEntryReferences(rows, tables) &&
        hasReferencedRows(rows, 'replacedByRunId', tables.pattern_runs) &&
        isUnique([...rows, ...tables.shift_entries], 'id'),
    salary_months: rows => isUnique(rows, 'month'),
    salary_items: (rows, tables) =>
        hasReferencedRows(rows, 'monthId', tables.salary_months) &&
        isEveryGroup(
            rows,
            item => item.monthId,
            items => items.length <= MAX_SALARY_ITEM_COUNT,
        ),
    leaves: areDisjoint,
};

const isConsistent = (tableName, tables) => {
    const rows = tables[tableName];
    const keyColumn = tableName === 'leave_carryovers' ? 'year' : 'id';
    return isUnique(rows, keyColumn) && (TABLE_RULES[tableName]?.(rows, tables) ?? true);
};

/** Returns the name of the first table that breaks a rule, or undefined. */
export const findInconsistentTable = tables =>
    Object.keys(tables).find(tableName => !isConsistent(tableName, tables));
