import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useToday } from '../../../context/TodayContext';
import { findLeaveOnDate } from '../../../domain/leave/leaveDays';
import { WEEKDAYS, buildMonthGrid } from '../../../domain/shifts/monthGrid';
import { useFontScale } from '../../../hooks/useFontScale';
import { createThemedStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { formatShortWeekday } from '../../../utils/dateFormat';
import { DayCell } from './DayCell';

// Fits a day with one entry, so the rows do not move under the finger during quick add.
const WEEK_HEIGHT = 57;

const WeekdayHeader = memo(() => {
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.header}>
            {WEEKDAYS.map(weekday => (
                <AppText
                    key={weekday}
                    variant="caption"
                    color="textTertiary"
                    isCentered
                    style={styles.weekday}
                >
                    {formatShortWeekday(weekday)}
                </AppText>
            ))}
        </View>
    );
});

// The days of a leave share one band, which is closed only at the leave's two ends.
const getLeaveStyles = (styles, leave, date) => [
    styles.leave,
    date === leave.startDate && styles.leaveStart,
    date === leave.endDate && styles.leaveEnd,
];

/** One position of the grid; `date` is null outside the month. */
const DaySlot = memo(({ date, leave, ...cellProps }) => {
    const styles = useStyles();
    if (!date) {
        return <View style={styles.day} />;
    }
    if (!leave) {
        return <DayCell date={date} style={styles.day} {...cellProps} />;
    }
    return (
        <View style={styles.day}>
            <View style={getLeaveStyles(styles, leave, date)} />
            <DayCell date={date} isOnLeave {...cellProps} />
        </View>
    );
});

export const MonthGrid = memo(({ month, entriesByDate, leaves, onPressDate }) => {
    const styles = useStyles();
    const today = useToday();
    const minHeight = WEEK_HEIGHT * useFontScale();
    const weeks = useMemo(() => buildMonthGrid(month), [month]);

    const renderDay = (date, weekdayIndex) => (
        <DaySlot
            key={weekdayIndex}
            date={date}
            entries={entriesByDate[date]}
            leave={date && findLeaveOnDate(leaves, date)}
            isToday={date === today}
            onPress={onPressDate}
        />
    );

    // Rows and cells are keyed by position, so a month change updates them instead of mounting new ones.
    return (
        <View style={styles.grid}>
            <WeekdayHeader />
            {weeks.map((dates, weekIndex) => (
                <View key={weekIndex} style={[styles.week, { minHeight }]}>
                    {dates.map(renderDay)}
                </View>
            ))}
        </View>
    );
});

const useStyles = createThemedStyles(colors => ({
    grid: { paddingHorizontal: 2, paddingBottom: spacing.xs },
    header: { flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.xs },
    weekday: { flex: 1 },
    week: { flexDirection: 'row' },
    day: { flex: 1, marginHorizontal: 0.5, marginVertical: 1.5 },
    // The band extends over the day's margins, so that it joins the adjacent days.
    leave: {
        position: 'absolute',
        top: -1,
        right: -0.5,
        bottom: -1,
        left: -0.5,
        backgroundColor: colors.successTint,
        borderColor: colors.success,
        borderTopWidth: 1,
        borderBottomWidth: 1,
    },
    leaveStart: { borderLeftWidth: 1, borderTopLeftRadius: radius.md, borderBottomLeftRadius: radius.md },
    leaveEnd: { borderRightWidth: 1, borderTopRightRadius: radius.md, borderBottomRightRadius: radius.md },
}));
