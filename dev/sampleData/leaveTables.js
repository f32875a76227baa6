import { addDays, getWeekStartDate, getYear } from '../../src/utils/dates';

/** One past and one planned Monday-to-Friday leave. Teachers take their leave in the school holidays. */
export const buildLeaveTables = ({ profession, today, createId }) => {
    if (profession === 'teacher') {
        return {};
    }
    const buildLeave = (weekOffset, dayCount) => {
        const startDate = addDays(getWeekStartDate(today), weekOffset * 7);
        return { id: createId(), startDate, endDate: addDays(startDate, dayCount - 1) };
    };
    return {
        leaves: [buildLeave(-20, 5), buildLeave(10, 5)],
        leave_carryovers: [{ year: getYear(today), dayCount: 4 }],
    };
};
