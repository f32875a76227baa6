// Turns a month's entries into the hour inputs of calculateDutyPay. docs/calendar.md explains each rule.
// An entry here has its `type`, and `entries` also holds those of the days around the month.
import { groupBy } from '../../utils/collections';
import { MINUTES_PER_HOUR, getMonth, getWeekStartDate } from '../../utils/dates';
import { isHealthTitleGroup } from '../profile';
import { allocatePayableMinutes, classifyMinutes } from './hourClasses';
import { getIntervalMinutes, mergeIntervals, subtractIntervals, sumIntervalMinutes } from './intervals';
import { getRequiredMinutes } from './requiredHours';
import { getShiftInterval, sumShiftMinutes } from './shiftTime';

const MIN_ON_CALL_STRETCH_MINUTES = 12 * MINUTES_PER_HOUR;
const MAX_ASSUMED_DAYTIME_DUTY_MINUTES = 120 * MINUTES_PER_HOUR;
const WORK_CATEGORIES = { daytime: ['duty'], rotating: ['duty', 'shift'] };

const filterByCategory = (entries, categories) =>
    entries.filter(entry => categories.includes(entry.type.countsAs));

export const filterByMonth = (entries, month) => entries.filter(entry => getMonth(entry.date) === month);

const mergeEntries = entries => mergeIntervals(entries.map(getShiftInterval));

// Time that an entry of the previous month also covers belongs to that month.
const listMonthIntervals = (entries, month) =>
    subtractIntervals(
        mergeEntries(filterByMonth(entries, month)),
        mergeEntries(entries.filter(entry => getMonth(entry.date) < month)),
    );

// Returns null when the Profile has no answer and the month does not look like office hours plus duties.
const resolveWorkSchedule = (entries, month, { titleGroup, workSchedule }) => {
    if (!isHealthTitleGroup(titleGroup)) {
        return 'daytime';
    }
    if (workSchedule) {
        return workSchedule;
    }
    const dutyMinutes = sumIntervalMinutes(listMonthIntervals(filterByCategory(entries, ['duty']), month));
    const hasShifts = filterByMonth(filterByCategory(entries, ['shift']), month).length > 0;
    return dutyMinutes <= MAX_ASSUMED_DAYTIME_DUTY_MINUTES && !hasShifts ? 'daytime' : null;
};

const measureOnCall = ({ onCallEntries, workEntries, month, minStretchMinutes }) => {
    const shortStretches = mergeEntries(onCallEntries).filter(
        stretch => getIntervalMinutes(stretch) < minStretchMinutes,
    );
    const offDutyIntervals = subtractIntervals(
        listMonthIntervals(onCallEntries, month),
        mergeEntries(workEntries),
    );
    const offDutyMinutes = sumIntervalMinutes(offDutyIntervals);
    const payableMinutes = sumIntervalMinutes(subtractIntervals(offDutyIntervals, shortStretches));
    return { offDutyMinutes, payableMinutes };
};

const countSchoolDutyWeeks = (entries, month) => {
    const dates = filterByCategory(entries, ['schoolDuty']).map(entry => entry.date);
    const weeks = [...groupBy(dates.sort(), getWeekStartDate).values()];
    return weeks.filter(([firstDate]) => getMonth(firstDate) === month).length;
};

/**
 * Returns null while the work schedule has to be asked. Otherwise `hours` is the input of calculateDutyPay, and
 * the other fields explain why it differs from the entries' durations.
 */
export const calculatePayableHours = ({ month, entries, leaves, payProfile }, coefficientSet) => {
    const workSchedule = resolveWorkSchedule(entries, month, payProfile);
    if (workSchedule === null) {
        return null;
    }
    const isHealthGroup = isHealthTitleGroup(payProfile.titleGroup);

    const workEntries = filterByCategory(entries, WORK_CATEGORIES[workSchedule]);
    const workIntervals = listMonthIntervals(workEntries, month);
    const workedMinutes = sumIntervalMinutes(workIntervals);
    const requiredMinutes = workSchedule === 'rotating' ? getRequiredMinutes(month, leaves) : 0;
    const dutyMinutes = Math.max(0, workedMinutes - requiredMinutes);
    // Only the health groups earn night and bayram increases.
    const classifiedMinutes = classifyMinutes(isHealthGroup ? workIntervals : []);
    const { night, bayramDay, bayramNight } = allocatePayableMinutes(classifiedMinutes, dutyMinutes);

    const onCallEntries = filterByCategory(entries, ['onCall']);
    const minStretchMinutes = isHealthGroup ? MIN_ON_CALL_STRETCH_MINUTES : 0;
    const onCall = measureOnCall({ onCallEntries, workEntries, month, minStretchMinutes });
    const enteredMinutes = sumShiftMinutes(filterByMonth([...workEntries, ...onCallEntries], month));

    return {
        workSchedule,
        workedMinutes,
        requiredMinutes,
        dutyMinutes,
        overlapMinutes: enteredMinutes - workedMinutes - onCall.offDutyMinutes,
        shortOnCallMinutes: onCall.offDutyMinutes - onCall.payableMinutes,
        hours: {
            dutyHours: dutyMinutes / MINUTES_PER_HOUR,
            onCallHours: onCall.payableMinutes / MINUTES_PER_HOUR,
            nightHours: night / MINUTES_PER_HOUR,
            bayramDayHours: bayramDay / MINUTES_PER_HOUR,
            bayramNightHours: bayramNight / MINUTES_PER_HOUR,
            schoolDutyHours: countSchoolDutyWeeks(entries, month) * coefficientSet.schoolDutyWeeklyHours,
        },
    };
};
