import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useShiftColors } from '../../../components/shifts/shiftColors';
import { getHoliday } from '../../../domain/holidays';
import { getShiftMinutes } from '../../../domain/shifts/shiftTime';
import { createThemedStyles } from '../../../theme/theme';
import { fonts, radius } from '../../../theme/tokens';
import { getDayOfMonth } from '../../../utils/dates';
import { buildDayLabel, formatEntryMark, getDayCaption } from './dayText';

const MAX_MARK_COUNT = 2;
const NO_ENTRIES = [];

const EntryMark = memo(({ minutes, color }) => {
    const styles = useStyles();
    const getShiftColors = useShiftColors();
    return (
        <AppText variant="captionStrong" style={[styles.hours, getShiftColors(color).textStyle]}>
            {formatEntryMark(minutes)}
        </AppText>
    );
});

// A plain Pressable, because Touchable would ignore a quick-add tap while the previous write is pending.
export const DayCell = ({ date, entries = NO_ENTRIES, isToday, isOnLeave, style, onPress }) => {
    const styles = useStyles();
    const getShiftColors = useShiftColors();
    const holiday = getHoliday(date);
    const caption = getDayCaption({ entries, holiday, isOnLeave });
    const shownEntries = entries.length > MAX_MARK_COUNT ? entries.slice(0, MAX_MARK_COUNT - 1) : entries;
    const hiddenEntryCount = entries.length - shownEntries.length;
    const tintStyle = entries.length > 0 && getShiftColors(entries[0].type.color).tintStyle;

    return (
        <Pressable
            role="button"
            aria-label={buildDayLabel({ date, entries, holiday, isToday, isOnLeave })}
            style={({ pressed }) => [styles.cell, style, tintStyle, pressed && styles.pressed]}
            onPress={() => onPress(date)}
        >
            {isToday && <View style={styles.todayOutline} />}
            <AppText
                variant="bodyMedium"
                color={holiday ? 'danger' : 'text'}
                isCentered
                style={isToday && styles.today}
            >
                {getDayOfMonth(date)}
            </AppText>
            {shownEntries.map((entry, index) => (
                <EntryMark key={index} minutes={getShiftMinutes(entry)} color={entry.type.color} />
            ))}
            {hiddenEntryCount > 0 && (
                <AppText variant="captionStrong" color="textSecondary" style={styles.hours}>
                    +{hiddenEntryCount}
                </AppText>
            )}
            {caption && (
                <AppText
                    variant="captionStrong"
                    color={caption.color}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    minimumFontScale={0.75}
                    style={styles.caption}
                >
                    {caption.text}
                </AppText>
            )}
        </Pressable>
    );
};

const useStyles = createThemedStyles(colors => ({
    cell: { flexGrow: 1, paddingVertical: 4, borderRadius: radius.md },
    pressed: { backgroundColor: colors.pressed },
    todayOutline: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        borderWidth: 2,
        borderColor: colors.accent,
        borderRadius: radius.md,
    },
    today: { fontFamily: fonts.bold },
    hours: { textAlign: 'center', lineHeight: 14 },
    caption: { textAlign: 'center', fontSize: 9.5, lineHeight: 12, letterSpacing: -0.35 },
}));
