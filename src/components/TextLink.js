import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A small accent-coloured action with a full-size touch target. `icon` follows the label. */
export const TextLink = ({ label, icon, style, ...touchableProps }) => (
    <Touchable aria-label={label} style={[styles.link, style]} {...touchableProps}>
        <AppText variant="label" color="accent" style={styles.label}>
            {label}
        </AppText>
        {icon && <Icon name={icon} size={16} color="accent" />}
    </Touchable>
);

const styles = StyleSheet.create({
    link: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: spacing.xs,
        borderRadius: radius.sm,
    },
    label: { flexShrink: 1 },
});
