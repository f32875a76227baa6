import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';

/** Fills the share of `totalDayCount` that remains. It repeats the figures beside it, so screen readers skip it. */
export const BalanceBar = ({ remainingDayCount, totalDayCount }) => {
    const styles = useStyles();
    const remainingShare = remainingDayCount > 0 ? remainingDayCount / totalDayCount : 0;
    return (
        <View aria-hidden style={styles.track}>
            <View style={[styles.fill, { width: `${remainingShare * 100}%` }]} />
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    track: { height: 8, borderRadius: 4, backgroundColor: colors.track, overflow: 'hidden' },
    fill: { flex: 1, borderRadius: 4, backgroundColor: colors.accent },
}));
