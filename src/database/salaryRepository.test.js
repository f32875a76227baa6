import { createMigratedDatabase, readRows } from '../../__tests__/support/testDatabase';
import { deleteSalaryMonth, listSalaryMonthsWithItems, saveSalaryMonth } from './salaryRepository';

const ITEM = { id: 'item', kind: 'duty', label: 'Acil', amountKurus: 5_000_00 };
const RECORD = {
    id: 'september',
    month: '2026-09',
    netKurus: 40_000_00,
    isRaiseMonth: false,
    dutyEstimateMonth: null,
    createdAt: '2026-09-15T09:00:00.000Z',
    items: [ITEM],
};

const createDatabaseWithRecord = async () => {
    const database = await createMigratedDatabase();
    await saveSalaryMonth(database, RECORD);
    return database;
};

test('replaces the items of a month that is saved again', async () => {
    const database = await createDatabaseWithRecord();

    await saveSalaryMonth(database, { ...RECORD, items: [{ ...ITEM, id: 'other', label: 'Servis' }] });

    expect(await listSalaryMonthsWithItems(database)).toMatchObject([{ items: [{ label: 'Servis' }] }]);
});

test('rejects a second record for the same month', async () => {
    const database = await createDatabaseWithRecord();

    await expect(saveSalaryMonth(database, { ...RECORD, id: 'duplicate', items: [] })).rejects.toThrow(
        /UNIQUE/,
    );
});

test('keeps the stored month and items when one item cannot be written', async () => {
    const database = await createDatabaseWithRecord();
    const invalidRecord = { ...RECORD, netKurus: 1, items: [{ ...ITEM, amountKurus: -1 }] };

    await expect(saveSalaryMonth(database, invalidRecord)).rejects.toThrow(/CHECK/);

    expect(await listSalaryMonthsWithItems(database)).toMatchObject([RECORD]);
});

test('rejects a national ID in a label', async () => {
    const database = await createMigratedDatabase();

    await expect(
        saveSalaryMonth(database, { ...RECORD, items: [{ ...ITEM, label: 'TC 11111111110' }] }),
    ).rejects.toThrow(/national ID/);
});

test('deletes the items with their month', async () => {
    const database = await createDatabaseWithRecord();

    await deleteSalaryMonth(database, RECORD.id);

    expect(await readRows(database, 'salary_items')).toEqual([]);
});
