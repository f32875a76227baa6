import { memo, useDeferredValue } from 'react';
import { CalendarLinks } from './CalendarLinks';
import { MonthSummary } from './summary/MonthSummary';

/** The sections below the grid. They render in a later frame than the grid. */
export const MonthDetails = memo(({ records, hasLinks }) => {
    const deferredRecords = useDeferredValue(records, null);
    if (!deferredRecords) {
        return null;
    }
    const { month, entries } = deferredRecords;
    return (
        <>
            <MonthSummary records={deferredRecords} />
            {hasLinks && <CalendarLinks month={month} hasEntries={entries.length > 0} />}
        </>
    );
});
