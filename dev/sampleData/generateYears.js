// Generates a heavy user's records for the benchmark and the backup tests.
import shiftTypes from '../../src/data/shiftTypes.json';
import { addDays, addMonths, getMonth, getMonthNumber } from '../../src/utils/dates';

const YEARLY_COUNTS = {
    shifts: 700,
    salaryMonths: 12,
    overtimeEntries: 200,
    savedCalculations: 50,
    leaves: 3,
    drafts: 5,
};
const SHIFT_TYPES = [
    shiftTypes.dayShift,
    shiftTypes.onCall,
    shiftTypes.duty16,
    shiftTypes.nightShift,
    shiftTypes.duty24,
];
const ITEM_KINDS = ['duty', 'revolvingFund', 'other', 'deduction'];

/** Returns tables with `yearCount` years of records up to `today`. The newest year is the same for any yearCount. */
export const generateYears = ({ yearCount, today, createId }) => {
    // Spreads a year's rows evenly over its days, newest first.
    const buildRows = (yearlyCount, buildRow) =>
        Array.from({ length: yearlyCount * yearCount }, (_, index) => {
            const date = addDays(today, -Math.floor((index * 365) / yearlyCount));
            return { id: createId(), ...buildRow({ index, date, timestamp: `${date}T09:00:00.000Z` }) };
        });

    const salaryMonths = buildRows(YEARLY_COUNTS.salaryMonths, ({ index, timestamp }) => {
        const month = addMonths(getMonth(today), -1 - index);
        const netKurus = Math.round(7840000 * 0.98 ** index) + (index % 3) * 91075;
        return { month, netKurus, isRaiseMonth: getMonthNumber(month) % 6 === 1, createdAt: timestamp };
    });

    return {
        shift_entries: buildRows(YEARLY_COUNTS.shifts, ({ index, date }) => {
            const type = SHIFT_TYPES[index % SHIFT_TYPES.length];
            const note = index % 9 === 0 ? 'Acil serviste, Şükrü Bey ile' : null;
            return { date, start: type.defaultStart, end: type.defaultEnd, typeId: type.id, note };
        }),
        salary_months: salaryMonths,
        salary_items: salaryMonths.flatMap(({ id, netKurus }) =>
            ITEM_KINDS.map((kind, sortIndex) => ({
                id: createId(),
                monthId: id,
                kind,
                label: null,
                amountKurus: Math.round(netKurus / (5 + 7 * sortIndex)),
                sortIndex,
            })),
        ),
        overtime_entries: buildRows(YEARLY_COUNTS.overtimeEntries, ({ index, date }) => ({
            date,
            durationMinutes: 60 + (index % 8) * 20,
            hourlyRateKurus: 1655,
        })),
        saved_calculations: buildRows(YEARLY_COUNTS.savedCalculations, ({ index, timestamp }) => ({
            type: 'raise',
            title: `Zam hesabı ${index + 1}`,
            inputsJson: JSON.stringify({
                currentNet: '60.000',
                raisePercent: '11',
                inflationPercent: '6,85',
            }),
            resultJson: JSON.stringify({ amountKurus: 7116210 }),
            createdAt: timestamp,
        })),
        leaves: buildRows(YEARLY_COUNTS.leaves, ({ date }) => ({
            startDate: addDays(date, -70),
            endDate: addDays(date, -64),
        })),
        petition_drafts: buildRows(YEARLY_COUNTS.drafts, ({ date, timestamp }) => ({
            templateId: 'annualLeave',
            valuesJson: JSON.stringify({ startDate: date, dayCount: '5' }),
            updatedAt: timestamp,
        })),
    };
};
