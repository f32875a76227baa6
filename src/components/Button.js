import { memo } from 'react';
import { createThemedStyles } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
    primary: 'onFill',
    secondary: 'text',
    tinted: 'accent',
    plain: 'accent',
    danger: 'onFill',
    dangerOutline: 'danger',
};

/** `variant` is a key of CONTENT_COLORS. The label wraps instead of being truncated. */
export const Button = memo(
    ({ label, icon, variant = 'primary', isLoading, isDisabled, style, ...touchableProps }) => {
        const styles = useStyles();
        const contentColor = CONTENT_COLORS[variant];
        return (
            <Touchable
                aria-label={label}
                aria-busy={isLoading}
                disabled={isDisabled || isLoading}
                style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
                {...touchableProps}
            >
                {isLoading && <Spinner color={contentColor} aria-hidden />}
                {icon && !isLoading && <Icon name={icon} size={19} color={contentColor} />}
                <AppText variant="bodyStrong" color={contentColor} isCentered style={styles.label}>
                    {label}
                </AppText>
            </Touchable>
        );
    },
);

const useStyles = createThemedStyles(colors => ({
    button: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radius.md,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.accentFill },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    tinted: { backgroundColor: colors.accentTint },
    plain: { minHeight: sizes.touchTarget },
    danger: { backgroundColor: colors.dangerFill },
    dangerOutline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    disabled: { opacity: 0.45 },
}));
