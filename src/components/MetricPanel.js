import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

/** Figures side by side, divided by hairlines. `metrics` is [{ label, value, color }]; they wrap when too wide. */
export const MetricPanel = ({ metrics }) => {
    const styles = useStyles();
    return (
        <Card>
            <View style={styles.metrics}>
                {metrics.map(({ label, value, color }) => (
                    <View key={label} accessible style={styles.metric}>
                        <AppText variant="figure" color={color} isTabular isCentered>
                            {value}
                        </AppText>
                        <AppText variant="caption" color="textSecondary" isCentered>
                            {label}
                        </AppText>
                    </View>
                ))}
            </View>
        </Card>
    );
};

const useStyles = createThemedStyles(colors => ({
    // The negative margin moves the first hairline of each line outside the card, which clips it.
    metrics: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: spacing.md,
        paddingVertical: spacing.lg,
        marginLeft: -1,
    },
    metric: {
        flexGrow: 1,
        maxWidth: '100%',
        gap: 2,
        paddingHorizontal: spacing.sm,
        borderLeftWidth: 1,
        borderLeftColor: colors.border,
    },
}));
