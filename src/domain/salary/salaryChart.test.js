import fc from 'fast-check';
import { MAX_MONEY_KURUS } from '../fieldRules';
import { listAxisTicks, listChartPoints, listChartSegments } from './salaryChart';

const buildPoints = nets => nets.map(netKurus => ({ netKurus }));

test('spans the twelve months up to the newest record, with null for missing months', () => {
    const points = listChartPoints([
        { month: '2026-09', netKurus: 3 },
        { month: '2025-10', netKurus: 0 },
        { month: '2025-09', netKurus: 1 },
    ]);

    expect(points.map(point => point.netKurus)).toEqual([0, ...Array(10).fill(null), 3]);
});

test('breaks the line at missing months but not at a zero net', () => {
    expect(listChartSegments(buildPoints([null, 5, 0, 7, null, 8]))).toEqual([
        { startIndex: 1, endIndex: 3 },
        { startIndex: 5, endIndex: 5 },
    ]);
});

test('centres equal nets on the axis', () => {
    expect(listAxisTicks(buildPoints([60_000_00, 60_000_00]))).toEqual([
        59_000_00, 59_500_00, 60_000_00, 60_500_00, 61_000_00,
    ]);
});

test('encloses any nets in two to five ticks that are not negative', () => {
    fc.assert(
        fc.property(fc.array(fc.nat(MAX_MONEY_KURUS), { minLength: 1, maxLength: 12 }), nets => {
            const ticks = listAxisTicks(buildPoints(nets));

            expect([2, 3, 4, 5]).toContain(ticks.length);
            expect(ticks[0]).toBeGreaterThanOrEqual(0);
            expect(ticks[0]).toBeLessThanOrEqual(Math.min(...nets));
            expect(ticks.at(-1)).toBeGreaterThan(Math.max(...nets));
        }),
    );
});
