import { createMigratedDatabase } from '../../__tests__/support/testDatabase';
import {
    countSavedCalculations,
    listSavedCalculations,
    storeSavedCalculation,
} from './savedCalculationRepository';

const buildRow = (id, changes) => ({
    id,
    type: 'raise',
    title: 'Zam',
    inputsJson: '{"currentNet":"60.000","raisePercent":"5","inflationPercent":""}',
    resultJson: '{"amountKurus":6300000}',
    createdAt: '2026-10-14T09:00:00.000Z',
    ...changes,
});

test('admits only one of two concurrent inserts at the limit', async () => {
    const database = await createMigratedDatabase();

    const results = await Promise.all(
        ['first', 'second'].map(id => storeSavedCalculation(database, buildRow(id), 1)),
    );

    expect(results).toEqual([true, false]);
});

test('inserts without a limit', async () => {
    const database = await createMigratedDatabase();

    await storeSavedCalculation(database, buildRow('first'), Infinity);

    expect(await countSavedCalculations(database)).toBe(1);
});

test('updates a row at the limit and keeps its creation time', async () => {
    const database = await createMigratedDatabase();
    await storeSavedCalculation(database, buildRow('first'), 1);

    await storeSavedCalculation(
        database,
        buildRow('first', { title: 'Yeni', createdAt: '2027-01-10T09:00:00.000Z' }),
        1,
    );

    expect(await listSavedCalculations(database, { limit: 10, offset: 0 })).toEqual([
        buildRow('first', { title: 'Yeni' }),
    ]);
});

test.each([
    ['title', { title: '12345678901' }],
    ['inputsJson', { inputsJson: '{"currentNet":"12345678901"}' }],
])('rejects a national ID in %s', async (_column, changes) => {
    const database = await createMigratedDatabase();

    await expect(storeSavedCalculation(database, buildRow('first', changes), 5)).rejects.toThrow(
        'national ID',
    );
});
