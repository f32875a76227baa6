// Every list of salary months in this file is ordered newest first.
import Big from 'big.js';
import { addMonths, getMonthNumber } from '../../utils/dates';

const USUAL_RAISE_MONTH_NUMBERS = [1, 7];

/** Returns { amountKurus, percent }. `percent` has one decimal, and is null when baseKurus is 0. */
export const calculateChange = (baseKurus, currentKurus) => {
    const amountKurus = currentKurus - baseKurus;
    const percent = baseKurus === 0 ? null : Big(amountKurus).times(100).div(baseKurus).round(1).toNumber();
    return { amountKurus, percent };
};

// A change from a locked month has no figures, because they would reveal that month's net.
const compareMonths = (current, base) => {
    if (!base) {
        return null;
    }
    if (base.isLocked) {
        return { baseMonth: base.month, isLocked: true };
    }
    return {
        baseMonth: base.month,
        baseNetKurus: base.netKurus,
        hasGap: addMonths(base.month, 1) !== current.month,
        ...calculateChange(base.netKurus, current.netKurus),
    };
};

/** Marks each month beyond the newest `unlockedCount` with isLocked, and removes its amounts. */
export const lockOlderMonths = (salaryMonths, unlockedCount) =>
    salaryMonths.map((salaryMonth, index) => {
        const { id, month, isRaiseMonth } = salaryMonth;
        return index < unlockedCount ? salaryMonth : { id, month, isRaiseMonth, isLocked: true };
    });

/** Compares history[index] with the latest earlier record. Returns null when there is none. */
export const getMonthlyChange = (history, index) => compareMonths(history[index], history[index + 1]);

/**
 * Compares history[index] with the last record before the latest raise month at or before it. Returns null when
 * there is no such raise month, or no record before it.
 */
export const getRaiseChange = (history, index) => {
    const raiseIndex = history.findIndex(
        (record, recordIndex) => recordIndex >= index && record.isRaiseMonth,
    );
    const change = raiseIndex === -1 ? null : compareMonths(history[index], history[raiseIndex + 1]);
    return change && { ...change, raiseMonth: history[raiseIndex].month };
};

export const isUsualRaiseMonth = month => USUAL_RAISE_MONTH_NUMBERS.includes(getMonthNumber(month));

/** Returns the month after the newest record, or currentMonth when there is no record. */
export const getNewRecordMonth = (history, currentMonth) =>
    history.length === 0 ? currentMonth : addMonths(history[0].month, 1);

/**
 * Tells what storing `month` does to the newest `unlockedCount` months. isLocked is true when `month` itself would
 * be locked. Otherwise displacedMonth is the month that becomes locked, or null. `history` excludes the record
 * that is being saved.
 */
export const getLockOutcome = (history, month, unlockedCount) => {
    const oldestUnlocked = history[unlockedCount - 1];
    if (!oldestUnlocked) {
        return { isLocked: false, displacedMonth: null };
    }
    const isLocked = month < oldestUnlocked.month;
    const isDisplaced = !isLocked && !oldestUnlocked.isLocked;
    return { isLocked, displacedMonth: isDisplaced ? oldestUnlocked.month : null };
};
