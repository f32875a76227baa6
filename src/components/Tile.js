import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/** A pressable card for a TileGrid. With isSelected defined, it is a radio button. */
export const Tile = ({ icon, title, subtitle, isSelected, ...touchableProps }) => {
    const styles = useStyles();
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selected]}
            {...touchableProps}
        >
            <View style={styles.icons}>
                <IconBadge icon={icon} />
                {isSelected && <Icon name="check-circle" size={20} color="accent" />}
            </View>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="textSecondary">
                {subtitle}
            </AppText>
        </Touchable>
    );
};

const useStyles = createThemedStyles(colors => ({
    tile: {
        flex: 1,
        gap: 2,
        padding: 14,
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.lg,
    },
    selected: { padding: 13, borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
    icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
}));
