import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

/** A bordered surface. isPadded insets and spaces its children, for form fields or free content. */
export const Card = ({ isPadded, style, ...viewProps }) => {
    const styles = useStyles();
    return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
};

const useStyles = createThemedStyles(colors => ({
    card: {
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.lg,
        overflow: 'hidden',
    },
    padded: { padding: spacing.lg, gap: spacing.lg },
}));
