import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { PREMIUM_FEATURES } from '../../../domain/freeLimits';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { createThemedStyles, useColors } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';

// A fixed illustration. A line from the user's records would reveal the locked months.
const ILLUSTRATION_LINE = 'M0 40 30 42 60 39 90 26 120 25 150 28 180 23 210 25 240 9 270 10 300 4';
const ILLUSTRATION_HEIGHT = 52;

export const LockedChart = () => {
    const { t } = useTranslation();
    const styles = useStyles();
    const colors = useColors();
    const { openPaywall } = usePremiumGate();
    return (
        <Touchable style={styles.panel} onPress={() => openPaywall(PREMIUM_FEATURES.SALARY_CHART)}>
            <View style={styles.heading}>
                <Icon name="lock-outline" size={20} color="accent" />
                <View style={styles.texts}>
                    <AppText variant="bodyStrong">{t('salary.chart.lockedTitle')}</AppText>
                    <AppText variant="secondary" color="textSecondary">
                        {t('salary.chart.lockedMessage')}
                    </AppText>
                </View>
                <Icon name="chevron-right" size={20} color="accent" />
            </View>
            <Svg
                width="100%"
                height={ILLUSTRATION_HEIGHT}
                viewBox={`0 0 300 ${ILLUSTRATION_HEIGHT}`}
                preserveAspectRatio="none"
                aria-hidden
            >
                <Path
                    d={`${ILLUSTRATION_LINE}V${ILLUSTRATION_HEIGHT}H0Z`}
                    fill={colors.accent}
                    fillOpacity={0.1}
                />
                <Path
                    d={ILLUSTRATION_LINE}
                    fill="none"
                    stroke={colors.accent}
                    strokeOpacity={0.45}
                    strokeWidth={2}
                />
            </Svg>
        </Touchable>
    );
};

const useStyles = createThemedStyles(colors => ({
    panel: { borderRadius: radius.md, backgroundColor: colors.accentTint, overflow: 'hidden' },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        paddingBottom: 0,
    },
    texts: { flex: 1, gap: 2 },
}));
