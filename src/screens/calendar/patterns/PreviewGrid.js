import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useShiftColors } from '../../../components/shifts/shiftColors';
import { ShiftTypeDot } from '../../../components/shifts/ShiftTypeDot';
import { radius, spacing } from '../../../theme/tokens';
import { formatDayWithWeekday, formatShortWeekday } from '../../../utils/dateFormat';
import { getDayOfMonth, getWeekday } from '../../../utils/dates';
import { formatTimeRange } from '../shiftText';
import { findShiftType, formatDayName } from './cycleLabels';

const COLUMN_COUNT = 7;

/** '08–20' for whole hours; other times take one line each. */
const formatCellTimes = ({ start, end }) =>
    start.endsWith(':00') && end.endsWith(':00')
        ? `${start.slice(0, 2)}–${end.slice(0, 2)}`
        : `${start}\n${end}`;

const DayCell = ({ day: { date, shift, isOnLeave }, types }) => {
    const { t } = useTranslation();
    const getShiftColors = useShiftColors();
    const colors = shift && getShiftColors(findShiftType(types, shift).color);
    const dayName = isOnLeave ? t('calendar.day.leave') : formatDayName(types, shift);
    const label = [formatDayWithWeekday(date), dayName, shift && formatTimeRange(shift)].filter(Boolean);

    return (
        <View accessible role="img" aria-label={label.join(', ')} style={styles.column}>
            <View style={[styles.cell, colors?.tintStyle]}>
                <AppText variant="bodyMedium" color={shift ? 'text' : 'textTertiary'} isTabular>
                    {getDayOfMonth(date)}
                </AppText>
                {shift && (
                    <AppText variant="captionStrong" isCentered style={[styles.detail, colors.textStyle]}>
                        {formatCellTimes(shift)}
                    </AppText>
                )}
                {isOnLeave && (
                    <AppText variant="captionStrong" color="success" style={styles.detail}>
                        {dayName}
                    </AppText>
                )}
            </View>
        </View>
    );
};

/** Draws planned days in rows of a week that starts on the first of them, with a legend of their types. */
export const PreviewGrid = ({ days, types }) => (
    <Card style={styles.card}>
        <View aria-hidden style={styles.grid}>
            {days.slice(0, COLUMN_COUNT).map(({ date }) => (
                <AppText key={date} variant="caption" color="textTertiary" isCentered style={styles.column}>
                    {formatShortWeekday(getWeekday(date))}
                </AppText>
            ))}
        </View>
        <View style={styles.grid}>
            {days.map(day => (
                <DayCell key={day.date} day={day} types={types} />
            ))}
        </View>
        <View aria-hidden style={styles.legend}>
            {types
                .filter(type => days.some(day => day.shift?.typeId === type.id))
                .map(type => (
                    <View key={type.id} style={styles.legendItem}>
                        <ShiftTypeDot color={type.color} size={8} />
                        <AppText variant="caption" color="textSecondary" style={styles.legendName}>
                            {type.name}
                        </AppText>
                    </View>
                ))}
        </View>
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    // Slightly under a seventh, so that rounding never wraps the last column.
    column: { width: '14.28%', padding: 1 },
    cell: {
        flexGrow: 1,
        minHeight: 46,
        alignItems: 'center',
        paddingVertical: spacing.xs,
        borderRadius: radius.md,
    },
    detail: { fontSize: 11, lineHeight: 14, letterSpacing: -0.4 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingHorizontal: spacing.sm },
    legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 2 },
    legendName: { flexShrink: 1 },
});
