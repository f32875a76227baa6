import { groupItemsByKind, splitChangeByKind } from './salaryItems';

test('totals items by kind, with deductions last', () => {
    const items = [
        { kind: 'deduction', amountKurus: 300_00 },
        { kind: 'duty', amountKurus: 1_000_10 },
        { kind: 'duty', amountKurus: 2_000_20 },
    ];

    expect(groupItemsByKind(items)).toMatchObject([
        { kind: 'duty', totalKurus: 3_000_30 },
        { kind: 'deduction', totalKurus: 300_00 },
    ]);
});

test('splits a net change into the effect of each kind and a remainder', () => {
    const baseItems = [
        { kind: 'extraLesson', amountKurus: 1_000_00 },
        { kind: 'deduction', amountKurus: 300_00 },
    ];
    const items = [
        { kind: 'duty', amountKurus: 2_500_00 },
        { kind: 'deduction', amountKurus: 500_00 },
    ];

    expect(splitChangeByKind({ netChangeKurus: 4_000_00, baseItems, items })).toMatchObject({
        kindChanges: [
            { kind: 'extraLesson', amountKurus: -1_000_00 },
            { kind: 'duty', amountKurus: 2_500_00 },
            { kind: 'deduction', baseKurus: -300_00, amountKurus: -200_00 },
        ],
        remainderKurus: 2_700_00,
    });
});
