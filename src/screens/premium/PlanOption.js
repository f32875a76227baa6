import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

export const PlanOption = ({ product, isSelected, isDisabled, onPress }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { period, displayPrice, trialDayCount } = product;
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            style={[styles.option, isSelected && styles.selected]}
            onPress={onPress}
        >
            <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'accent' : 'textTertiary'}
            />
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <AppText variant="bodyStrong">{t(`premium.plans.${period}.name`)}</AppText>
                    <AppText variant="bodyStrong" isTabular>
                        {t(`premium.plans.${period}.price`, { price: displayPrice })}
                    </AppText>
                </View>
                <AppText variant="secondary" color="textSecondary">
                    {trialDayCount
                        ? t('premium.trial', { dayCount: trialDayCount })
                        : t(`premium.plans.${period}.detail`)}
                </AppText>
            </View>
        </Touchable>
    );
};

const useStyles = createThemedStyles(colors => ({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingVertical: spacing.md,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        borderRadius: radius.lg,
    },
    selected: {
        paddingHorizontal: 13,
        paddingVertical: spacing.md - 1,
        borderWidth: 2,
        borderColor: colors.accent,
        backgroundColor: colors.accentTint,
    },
    texts: { flex: 1, gap: 2 },
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
}));
