import fc from 'fast-check';
import { addDays } from '../../utils/dates';
import { calculateLeaveReturnDate, listChargedDates } from './leaveDays';
import { describeLeaveRange } from './leaveRange';

const expectSameReturnDate = range => {
    const { chargedDayCount, returnDate } = describeLeaveRange(range);

    expect(
        calculateLeaveReturnDate({ startDate: range.startDate, dayCount: chargedDayCount, isAnnual: true }),
    ).toBe(returnDate);
};

describe('listChargedDates', () => {
    test.each([
        ['counts a weekend inside the leave', '2027-01-25', '2027-02-05', 12],
        ['skips holidays on weekdays', '2027-03-09', '2027-03-12', 1],
        ['counts a holiday on a weekend', '2027-04-30', '2027-05-03', 4],
        ['counts an eve as a whole day', '2026-10-28', '2026-10-28', 1],
        ['counts 29 February', '2028-02-29', '2028-03-01', 2],
        ['counts each day once across the spring DST changes', '2027-03-12', '2027-03-29', 18],
        ['counts each day once across the autumn DST changes', '2027-10-30', '2027-11-08', 10],
    ])('%s', (_name, startDate, endDate, expected) => {
        expect(listChargedDates({ startDate, endDate })).toHaveLength(expected);
    });
});

describe('calculateLeaveReturnDate', () => {
    test.each([
        ['returns on Monday after a leave that ends on Friday', '2027-01-25', 12, '2027-02-08'],
        ['returns the next day in the middle of a week', '2027-01-25', 1, '2027-01-26'],
        ['extends an annual leave by the holidays inside it', '2027-03-08', 2, '2027-03-15'],
        ['skips the holidays that follow the leave', '2027-03-08', 1, '2027-03-12'],
        ['starts counting after a holiday on the first day', '2027-07-15', 1, '2027-07-19'],
        ['returns on an eve', '2026-10-26', 2, '2026-10-28'],
        ['returns in the next year', '2026-12-28', 4, '2027-01-04'],
    ])('%s', (_name, startDate, dayCount, expected) => {
        expect(calculateLeaveReturnDate({ startDate, dayCount, isAnnual: true })).toBe(expected);
    });

    test('counts holidays as days of any other kind of leave', () => {
        expect(calculateLeaveReturnDate({ startDate: '2027-03-08', dayCount: 2, isAnnual: false })).toBe(
            '2027-03-12',
        );
    });

    test('agrees with the planner for any range', () => {
        fc.assert(
            fc.property(fc.nat(4 * 365), fc.nat(89), (startOffset, endOffset) => {
                const startDate = addDays('2025-12-01', startOffset);
                expectSameReturnDate({ startDate, endDate: addDays(startDate, endOffset) });
            }),
        );
    });

    test('agrees with the planner for ranges that start or end on a holiday', () => {
        const holidayDates = fc.constantFrom(
            '2026-03-20',
            '2026-03-22',
            '2026-05-27',
            '2026-05-30',
            '2026-10-29',
            '2027-01-01',
            '2027-03-09',
            '2027-03-11',
            '2027-05-01',
            '2027-05-19',
            '2028-02-28',
            '2028-05-05',
        );

        fc.assert(
            fc.property(holidayDates, fc.nat(12), (holidayDate, offset) => {
                expectSameReturnDate({ startDate: holidayDate, endDate: addDays(holidayDate, offset) });
                expectSameReturnDate({ startDate: addDays(holidayDate, -offset), endDate: holidayDate });
            }),
        );
    });
});
