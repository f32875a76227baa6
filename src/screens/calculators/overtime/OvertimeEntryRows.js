import { Fragment, memo } from 'react';
import { ListRow } from '../../../components/ListRow';
import { RowDivider } from '../../../components/RowDivider';
import { formatDayWithWeekday } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/numberFormat';

/** The entries as rows of a ListSection. Without onSelect they are read-only. */
export const OvertimeEntryRows = memo(({ entries, onSelect }) =>
    entries.map((entry, index) => (
        <Fragment key={entry.id ?? index}>
            {index > 0 && <RowDivider />}
            <ListRow
                title={formatDayWithWeekday(entry.date)}
                subtitle={entry.note}
                subtitleLineCount={2}
                value={formatMinutes(entry.durationMinutes)}
                onPress={onSelect && (() => onSelect(entry))}
            />
        </Fragment>
    )),
);
