import { createMigratedDatabase, readRows } from '../../__tests__/support/testDatabase';
import shiftTypes from '../data/shiftTypes.json';
import { getLeaveRecords, listLeaves, saveCarryover, saveLeave } from './leaveRepository';
import { saveShiftEntries } from './shiftRepository';

const LEAVE = { id: 'winter', startDate: '2027-01-25', endDate: '2027-02-05', plannedInYear: 2026 };
const SHIFT = { id: 'duty', date: '2027-01-26', start: '08:00', end: '08:00', typeId: shiftTypes.duty24.id };

let database;

beforeEach(async () => {
    database = await createMigratedDatabase();
    await saveLeave(database, LEAVE);
});

test.each([
    ['2027-01-01', '2027-01-25', 1],
    ['2027-02-05', '2027-02-28', 1],
    ['2027-01-27', '2027-01-28', 1],
    ['2027-01-01', '2027-01-24', 0],
    ['2027-02-06', '2027-02-28', 0],
])('from %s to %s lists %i leaves', async (startDate, endDate, expected) => {
    expect(await listLeaves(database, startDate, endDate)).toHaveLength(expected);
});

test('updates a leave in place', async () => {
    await saveLeave(database, { ...LEAVE, endDate: '2027-01-29' });

    expect(await readRows(database, 'leaves')).toEqual([{ ...LEAVE, endDate: '2027-01-29' }]);
});

test('rejects a leave that overlaps another', async () => {
    const overlappingLeave = { id: 'other', startDate: '2027-02-05', endDate: '2027-02-08' };

    await expect(saveLeave(database, overlappingLeave)).rejects.toThrow('overlaps a stored leave');
});

test('keeps the shifts when a later command of the save fails', async () => {
    await saveShiftEntries(database, [SHIFT]);
    const invalidLeave = { ...LEAVE, endDate: '2027-01-01' };

    await expect(saveLeave(database, invalidLeave, { removedShiftIds: ['duty'] })).rejects.toThrow();

    expect(await readRows(database, 'shift_entries')).toHaveLength(1);
});

test('replaces the carryover of a year', async () => {
    await saveCarryover(database, { year: 2027, dayCount: 5 });
    await saveCarryover(database, { year: 2027, dayCount: 0 });

    expect((await getLeaveRecords(database)).carryovers).toEqual([{ year: 2027, dayCount: 0 }]);
});

test('removes the carryover of a year when dayCount is null', async () => {
    await saveCarryover(database, { year: 2027, dayCount: 5 });
    await saveCarryover(database, { year: 2027, dayCount: null });

    expect((await getLeaveRecords(database)).carryovers).toEqual([]);
});
