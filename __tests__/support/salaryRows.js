// CommonJS, because the Jest and Playwright tests share it.
const shiftTypes = require('../../src/data/shiftTypes.json');

/** Returns seed tables from { month: { net, isRaiseMonth, items } }. Amounts are in lira; an item is [kind, amount, label]. */
const buildSalaryRows = recordsByMonth => {
    const records = Object.entries(recordsByMonth);
    return {
        salary_months: records.map(([month, { net, isRaiseMonth = false, dutyEstimateMonth = null }]) => ({
            id: month,
            month,
            netKurus: Math.round(net * 100),
            isRaiseMonth,
            dutyEstimateMonth,
            createdAt: `${month}-15T09:00:00.000Z`,
        })),
        salary_items: records.flatMap(([month, { items = [] }]) =>
            items.map(([kind, amount, label = null], sortIndex) => ({
                id: `${month}/${sortIndex}`,
                monthId: month,
                kind,
                label,
                amountKurus: Math.round(amount * 100),
                sortIndex,
            })),
        ),
    };
};

/** Returns monthCount consecutive records up to September 2026. Its net is 50,000, and each earlier one is 1,000 less, down to 0. */
const buildConsecutiveRecords = monthCount =>
    Object.fromEntries(
        Array.from({ length: monthCount }, (_, index) => [
            new Date(Date.UTC(2026, 8 - index)).toISOString().slice(0, 7),
            { net: Math.max(0, 50000 - index * 1000) },
        ]),
    );

/** Returns a 24-hour duty entry for each of `dates`. */
const buildDutyRows = dates =>
    dates.map(date => ({ id: date, date, start: '08:00', end: '08:00', typeId: shiftTypes.duty24.id }));

module.exports = { buildSalaryRows, buildConsecutiveRecords, buildDutyRows };
