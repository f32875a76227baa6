import { createThemedStyles } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A compact choice or shortcut. With isSelected defined, it is a radio button. */
export const Chip = ({ label, leading, isSelected, ...touchableProps }) => {
    const styles = useStyles();
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            style={[styles.chip, isSelected && styles.selected]}
            {...touchableProps}
        >
            {leading}
            <AppText variant="label" color={isSelected ? 'accent' : 'textSecondary'} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const useStyles = createThemedStyles(colors => ({
    chip: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        borderRadius: radius.md,
    },
    selected: {
        paddingHorizontal: spacing.md - 1,
        borderWidth: 2,
        borderColor: colors.accent,
        backgroundColor: colors.accentTint,
    },
    label: { flexShrink: 1 },
}));
