import fc from 'fast-check';
import { sumBy } from '../../utils/collections';
import { addDays } from '../../utils/dates';
import { calculateLeaveBalance, previewLeaveCharges } from './balance';
import { listChargedDates } from './leaveDays';

const buildLeave = (startDate, endDate) => ({ id: startDate, startDate, endDate });

const buildRecords = overrides => ({
    serviceStartDate: '2019-04-15',
    today: '2027-01-10',
    leaves: [],
    carryovers: [],
    ...overrides,
});

const TWELVE_DAY_LEAVE = buildLeave('2027-01-25', '2027-02-05');

describe('calculateLeaveBalance', () => {
    const getBalance = overrides => calculateLeaveBalance(buildRecords(overrides));

    test('assumes no carryover without any record', () => {
        expect(getBalance()).toMatchObject({ carryoverSource: 'unknown', remainingDayCount: 20 });
    });

    test('adds the carryover and subtracts the used days', () => {
        expect(
            getBalance({ carryovers: [{ year: 2027, dayCount: 6 }], leaves: [TWELVE_DAY_LEAVE] }),
        ).toMatchObject({
            entitledDayCount: 20,
            carryoverDayCount: 6,
            usedDayCount: 12,
            remainingDayCount: 14,
        });
    });

    test('derives the carryover from the leaves of last year', () => {
        const balance = getBalance({
            carryovers: [{ year: 2026, dayCount: 5 }],
            leaves: [buildLeave('2026-08-03', '2026-08-14')],
        });

        expect(balance).toMatchObject({ carryoverDayCount: 13, carryoverSource: 'derived' });
    });

    test('drops unused days after their second year', () => {
        expect(getBalance({ carryovers: [{ year: 2026, dayCount: 15 }] }).carryoverDayCount).toBe(20);
    });

    test('prefers an entered carryover to the derived one', () => {
        const balance = getBalance({
            carryovers: [{ year: 2027, dayCount: 3 }],
            leaves: [buildLeave('2026-08-03', '2026-08-07')],
        });

        expect(balance.carryoverDayCount).toBe(3);
    });

    test('derives no carryover from a year without records', () => {
        expect(getBalance({ leaves: [buildLeave('2024-08-05', '2024-08-09')] }).carryoverSource).toBe(
            'unknown',
        );
    });

    test('derives no carryover from the first days of a New Year leave that was entered afterwards', () => {
        expect(getBalance({ leaves: [buildLeave('2026-12-31', '2027-01-05')] }).remainingDayCount).toBe(16);
    });

    test('derives the carryover of the year in which a leave was planned', () => {
        const balance = getBalance({ leaves: [{ ...TWELVE_DAY_LEAVE, plannedInYear: 2026 }] });

        expect(balance).toMatchObject({ carryoverDayCount: 20, carryoverSource: 'derived' });
    });

    test('carries no debt from an exceeded year', () => {
        expect(getBalance({ leaves: [buildLeave('2026-06-01', '2026-06-30')] }).remainingDayCount).toBe(20);
    });

    test('is negative when the balance is exceeded', () => {
        expect(getBalance({ leaves: [buildLeave('2027-06-01', '2027-06-25')] }).remainingDayCount).toBe(-5);
    });

    test('counts the days of next year that are charged to this year', () => {
        expect(getBalance({ today: '2026-10-14', leaves: [TWELVE_DAY_LEAVE] }).remainingDayCount).toBe(8);
    });

    test('has no days before the first anniversary', () => {
        expect(getBalance({ serviceStartDate: '2026-09-01' })).toMatchObject({
            remainingDayCount: 0,
            upcomingStep: { date: '2027-09-01', dayCount: 20 },
        });
    });

    test('keeps 20 days until a tenth anniversary later this year', () => {
        expect(getBalance({ serviceStartDate: '2017-04-15' }).entitledDayCount).toBe(20);
    });

    test('uses 30 days once a leave is planned after the tenth anniversary', () => {
        const balance = getBalance({
            serviceStartDate: '2017-04-15',
            leaves: [buildLeave('2027-06-01', '2027-06-25')],
        });

        expect(balance).toMatchObject({ entitledDayCount: 30, remainingDayCount: 5 });
    });

    test('does not raise this year to 30 for a tenth anniversary next year', () => {
        const balance = getBalance({
            serviceStartDate: '2018-01-05',
            leaves: [buildLeave('2028-01-10', '2028-01-14')],
        });

        expect(balance.entitledDayCount).toBe(20);
    });
});

describe('previewLeaveCharges', () => {
    const getPreview = (leave, overrides) => previewLeaveCharges(leave, buildRecords(overrides));

    test('charges last year first', () => {
        expect(
            getPreview(TWELVE_DAY_LEAVE, { carryovers: [{ year: 2027, dayCount: 5 }] }).yearCharges,
        ).toEqual([
            { year: 2026, dayCount: 5 },
            { year: 2027, dayCount: 7 },
        ]);
    });

    test('stops charging the older balance when it expires at New Year', () => {
        const preview = getPreview(buildLeave('2026-12-28', '2027-01-08'), {
            today: '2026-10-14',
            carryovers: [{ year: 2026, dayCount: 10 }],
        });

        expect(preview.yearCharges).toEqual([
            { year: 2025, dayCount: 4 },
            { year: 2026, dayCount: 7 },
        ]);
    });

    test('charges a leave in next year to the rest of this year first', () => {
        const preview = getPreview(TWELVE_DAY_LEAVE, {
            today: '2026-10-14',
            leaves: [buildLeave('2026-08-03', '2026-08-19')],
        });

        expect(preview.yearCharges).toEqual([
            { year: 2026, dayCount: 3 },
            { year: 2027, dayCount: 9 },
        ]);
    });

    test('reports no excess when the leave uses the whole balance', () => {
        expect(getPreview(buildLeave('2027-06-01', '2027-06-20')).excessDayCount).toBe(0);
    });

    test('reports the days beyond the balance', () => {
        expect(getPreview(buildLeave('2027-06-01', '2027-06-23')).excessDayCount).toBe(3);
    });

    test('reports the days that a later leave is pushed over the balance', () => {
        expect(
            getPreview(TWELVE_DAY_LEAVE, { leaves: [buildLeave('2027-06-01', '2027-06-10')] }).excessDayCount,
        ).toBe(2);
    });

    test('reports the days before the first anniversary', () => {
        expect(getPreview(TWELVE_DAY_LEAVE, { serviceStartDate: '2026-02-01' }).excessDayCount).toBe(7);
    });

    test('does not charge an edited leave twice', () => {
        expect(getPreview(TWELVE_DAY_LEAVE, { leaves: [TWELVE_DAY_LEAVE] }).excessDayCount).toBe(0);
    });

    test('charges each day of any leave to exactly one balance', () => {
        fc.assert(
            fc.property(fc.nat(3 * 365), fc.nat(89), fc.nat(40), (startOffset, endOffset, dayCount) => {
                const startDate = addDays('2026-01-01', startOffset);
                const leave = buildLeave(startDate, addDays(startDate, endOffset));

                const { yearCharges } = getPreview(leave, { carryovers: [{ year: 2027, dayCount }] });

                expect(sumBy(yearCharges, charge => charge.dayCount)).toBe(listChargedDates(leave).length);
            }),
        );
    });
});
