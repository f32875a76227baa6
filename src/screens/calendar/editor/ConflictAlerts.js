import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/InlineAlert';
import { findLeaveOnDate } from '../../../domain/leave/leaveDays';
import { useOverlappingEntries } from '../../../hooks/calendar/useOverlappingEntries';
import { useRangeLeaves } from '../../../hooks/calendar/useRangeQueries';
import { formatDateRange, formatDayAndMonth } from '../../../utils/dateFormat';
import { formatTimeRange } from '../shiftText';

/** Names the stored entries that `entry` overlaps and the leave that it falls in, as sibling alerts. */
export const ConflictAlerts = ({ entry }) => {
    const { t } = useTranslation();
    const overlapLabels = useOverlappingEntries(entry).map(
        other => `${formatDayAndMonth(other.date)} ${formatTimeRange(other)}`,
    );
    const { data: leaves = [] } = useRangeLeaves({ startDate: entry.date, endDate: entry.date });
    const leave = findLeaveOnDate(leaves, entry.date);

    return (
        <>
            {overlapLabels.length > 0 && (
                <InlineAlert
                    icon="alert-outline"
                    title={t('calendar.overlap.title')}
                    message={t('calendar.overlap.message', { entries: overlapLabels.join(', ') })}
                />
            )}
            {leave && (
                <InlineAlert
                    icon="beach"
                    title={t('calendar.onLeave.title')}
                    message={t('calendar.onLeave.message', {
                        range: formatDateRange(leave.startDate, leave.endDate),
                    })}
                />
            )}
        </>
    );
};
