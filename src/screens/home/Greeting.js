import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useSettings } from '../../context/SettingsContext';
import { useCurrentHour, useToday } from '../../context/TodayContext';
import { useNextShift } from '../../hooks/calendar/useNextShift';
import { spacing } from '../../theme/tokens';
import { formatDayWithWeekday } from '../../utils/dateFormat';
import { formatGreeting, formatNextShift } from './homeText';

export const Greeting = () => {
    const { fullName } = useSettings();
    const today = useToday();
    const hour = useCurrentHour();
    const { data: nextShift } = useNextShift();
    const details = [formatDayWithWeekday(today), nextShift && formatNextShift(nextShift, today)];

    return (
        <View style={styles.greeting}>
            <AppText role="heading" variant="display" numberOfLines={2}>
                {formatGreeting(hour, fullName)}
            </AppText>
            <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
                {details.filter(Boolean).join(' · ')}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({ greeting: { gap: 2, paddingHorizontal: spacing.xs } });
