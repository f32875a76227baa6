import { buildMonthGrid } from './monthGrid';

test('starts the first week on Monday', () => {
    expect(buildMonthGrid('2026-10')[0]).toEqual([
        null,
        null,
        null,
        '2026-10-01',
        '2026-10-02',
        '2026-10-03',
        '2026-10-04',
    ]);
});

test('fills the last week up to Sunday', () => {
    expect(buildMonthGrid('2026-11').at(-1)).toEqual(['2026-11-30', null, null, null, null, null, null]);
});

test.each([
    ['2027-02', 4],
    ['2026-10', 5],
    ['2026-03', 6],
])('gives %s %i weeks', (month, expectedWeekCount) => {
    expect(buildMonthGrid(month)).toHaveLength(expectedWeekCount);
});
