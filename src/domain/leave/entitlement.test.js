import { calculateLeaveEntitlement } from './entitlement';

const TODAY = '2027-01-10';

test.each([
    [1, 20],
    [9, 20],
    [10, 30],
    [35, 30],
])('gives %i completed years %i days', (completedYears, expected) => {
    expect(calculateLeaveEntitlement({ completedYears }, TODAY).totalDayCount).toBe(expected);
});

test('gives 20 days on the day before the tenth anniversary', () => {
    expect(calculateLeaveEntitlement({ serviceStartDate: '2017-01-11' }, TODAY)).toMatchObject({
        completedYears: 9,
        totalDayCount: 20,
        seniorityDate: '2027-01-11',
    });
});

test('gives 30 days on the tenth anniversary', () => {
    expect(calculateLeaveEntitlement({ serviceStartDate: '2017-01-10' }, TODAY).totalDayCount).toBe(30);
});

test('gives 20 days from the first anniversary in the first year', () => {
    expect(calculateLeaveEntitlement({ serviceStartDate: '2026-09-01' }, TODAY)).toMatchObject({
        isFirstYear: true,
        totalDayCount: 20,
        firstAnniversaryDate: '2027-09-01',
    });
});

test.each([
    ['2026-02-27', 9],
    ['2026-02-28', 10],
    ['2028-02-28', 11],
    ['2028-02-29', 12],
])('on %s counts %i completed years since 29 February 2016', (today, expected) => {
    expect(calculateLeaveEntitlement({ serviceStartDate: '2016-02-29' }, today).completedYears).toBe(
        expected,
    );
});

test('adds 10 days for a disability as a separate figure', () => {
    expect(calculateLeaveEntitlement({ completedYears: 12, hasDisability: true }, TODAY)).toMatchObject({
        baseDayCount: 30,
        disabilityDayCount: 10,
        totalDayCount: 40,
    });
});
