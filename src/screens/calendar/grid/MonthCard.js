import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MonthSelector } from '../../../components/MonthSelector';
import { TextLink } from '../../../components/TextLink';
import { useToday } from '../../../context/TodayContext';
import { useMonthSwipe } from '../../../hooks/calendar/useMonthSwipe';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { createThemedStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { addMonths, getMonth } from '../../../utils/dates';
import { MonthGrid } from './MonthGrid';

// On a narrower screen the card spans the full width, so that a day stays 44 dp wide.
const MIN_INSET_SCREEN_WIDTH = 356;

const MonthHeader = memo(({ month, onChangeMonth }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const currentMonth = getMonth(useToday());
    return (
        <View style={styles.selector}>
            <MonthSelector month={month} onChange={onChangeMonth}>
                {month !== currentMonth && (
                    <TextLink label={t('calendar.backToToday')} onPress={() => onChangeMonth(currentMonth)} />
                )}
            </MonthSelector>
        </View>
    );
});

export const MonthCard = memo(({ records, hasEmptyHint, onChangeMonth, onPressDate }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const isNarrow = useWindowDimensions().width < MIN_INSET_SCREEN_WIDTH;
    const { month, entriesByDate, leaves } = records;
    const { gesture, dragStyle, isDragging } = useMonthSwipe(step => onChangeMonth(addMonths(month, step)));
    // Releasing a drag over a day is not a tap on it.
    const handlePressDate = useStableCallback(date => !isDragging() && onPressDate(date));

    return (
        <Card style={isNarrow && styles.fullWidth}>
            <MonthHeader month={month} onChangeMonth={onChangeMonth} />
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <Animated.View style={dragStyle}>
                    <MonthGrid
                        month={month}
                        entriesByDate={entriesByDate}
                        leaves={leaves}
                        onPressDate={handlePressDate}
                    />
                </Animated.View>
            </GestureDetector>
            {hasEmptyHint && (
                <View style={styles.hint}>
                    <Icon name="gesture-tap" size={20} color="accent" />
                    <AppText variant="secondary" color="textSecondary" style={styles.hintText}>
                        {t('calendar.emptyHint')}
                    </AppText>
                </View>
            )}
        </Card>
    );
});

const useStyles = createThemedStyles(colors => ({
    fullWidth: {
        marginTop: -spacing.lg,
        marginHorizontal: -spacing.lg,
        borderRadius: 0,
        borderTopWidth: 0,
        borderLeftWidth: 0,
        borderRightWidth: 0,
    },
    selector: { borderBottomWidth: 1, borderBottomColor: colors.border },
    hint: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.border,
    },
    hintText: { flexShrink: 1 },
}));
