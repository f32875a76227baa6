import { describeLeaveRange, validateLeaveRange } from './leaveRange';

describe('validateLeaveRange', () => {
    const validate = (startDate, endDate) =>
        validateLeaveRange(
            { startDate, endDate },
            {
                otherLeaves: [{ id: 'winter', startDate: '2027-01-25', endDate: '2027-02-05' }],
                serviceStartDate: '2019-04-15',
            },
        );

    test.each([
        ['a single day', '2027-06-01', '2027-06-01'],
        ['90 days', '2027-06-01', '2027-08-29'],
        ['a start on the day after another leave', '2027-02-06', '2027-02-08'],
    ])('accepts %s', (_name, startDate, endDate) => {
        expect(validate(startDate, endDate)).toEqual({});
    });

    test.each([
        ['an end before the start', '2027-06-02', '2027-06-01', 'endDate', 'errors.endBeforeStart'],
        ['91 days', '2027-06-01', '2027-08-30', 'endDate', 'leave.errors.tooLong'],
        ['a start inside another leave', '2027-02-05', '2027-02-08', 'startDate', 'leave.errors.overlap'],
        ['an end inside another leave', '2027-01-20', '2027-01-25', 'endDate', 'leave.errors.overlap'],
        ['a range around another leave', '2027-01-20', '2027-02-10', 'endDate', 'leave.errors.overlap'],
        ['a range of holidays only', '2027-03-09', '2027-03-11', 'endDate', 'leave.errors.onlyHolidays'],
        [
            'a start before service',
            '2019-04-14',
            '2019-04-20',
            'startDate',
            'leave.errors.beforeServiceStart',
        ],
    ])('rejects %s', (_name, startDate, endDate, fieldName, key) => {
        expect(validate(startDate, endDate)).toMatchObject({ [fieldName]: { key } });
    });
});

describe('describeLeaveRange', () => {
    const describeRange = (startDate, endDate) => describeLeaveRange({ startDate, endDate });

    test('charges 12 days from 25 January to 5 February 2027, with the return on 8 February', () => {
        expect(describeRange('2027-01-25', '2027-02-05')).toMatchObject({
            chargedDayCount: 12,
            returnDate: '2027-02-08',
        });
    });

    test('splits the calendar days into holidays and charged days', () => {
        expect(describeRange('2027-03-08', '2027-03-12')).toMatchObject({
            calendarDayCount: 5,
            holidayDayCount: 3,
            chargedDayCount: 2,
        });
    });

    test('suggests Friday as the end of a leave that ends on Sunday', () => {
        expect(describeRange('2027-01-25', '2027-01-31').shorterRange).toEqual({
            endDate: '2027-01-29',
            savedDayCount: 2,
        });
    });

    test.each([
        ['ends on a working day', '2027-01-25', '2027-01-29'],
        ['ends on an uncharged holiday', '2027-07-12', '2027-07-15'],
        ['has no working day', '2027-01-30', '2027-01-31'],
    ])('suggests no other end for a leave that %s', (_name, startDate, endDate) => {
        expect(describeRange(startDate, endDate).shorterRange).toBeNull();
    });

    test('names a year whose religious holidays are not bundled', () => {
        expect(describeRange('2028-12-25', '2029-01-05').yearsWithoutHolidayDates).toEqual([2029]);
    });
});
