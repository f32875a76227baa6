import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/InlineAlert';
import { useOverlappingEntries } from '../../../hooks/calendar/useOverlappingEntries';
import { formatDayAndMonth } from '../../../utils/dateFormat';
import { formatTimeRange } from '../shiftText';

/** Names the stored entries that `entry` overlaps, if there are any. */
export const OverlapAlert = ({ entry }) => {
    const { t } = useTranslation();
    const overlappingEntries = useOverlappingEntries(entry);
    if (overlappingEntries.length === 0) {
        return null;
    }
    const entries = overlappingEntries
        .map(other => `${formatDayAndMonth(other.date)} ${formatTimeRange(other)}`)
        .join(', ');
    return (
        <InlineAlert
            icon="alert-outline"
            title={t('calendar.overlap.title')}
            message={t('calendar.overlap.message', { entries })}
        />
    );
};
