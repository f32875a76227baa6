import { ListRow } from '../../components/ListRow';
import { ShiftTypeDot } from '../../components/shifts/ShiftTypeDot';
import { getShiftMinutes } from '../../domain/shifts/shiftTime';
import { formatMinutes } from '../../utils/numberFormat';
import { formatTimeRange } from './shiftText';

// The times take one line and the note the rest.
const MAX_SUBTITLE_LINE_COUNT = 4;

/** `entry` has its `type`. */
export const ShiftEntryRow = ({ entry, onPress }) => (
    <ListRow
        leading={<ShiftTypeDot color={entry.type.color} size={12} />}
        title={entry.type.name}
        subtitle={[formatTimeRange(entry), entry.note].filter(Boolean).join('\n')}
        subtitleLineCount={MAX_SUBTITLE_LINE_COUNT}
        value={formatMinutes(getShiftMinutes(entry))}
        onPress={onPress}
    />
);
