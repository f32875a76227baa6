import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row of a list. `leading` replaces the icon, `tag` follows the title and `trailing` follows the value.
 * A pressable row ends in `trailingIcon`; pass null for none. `color` tints the icon and title of an action row.
 * The value moves under the title when both do not fit, so an amount is never truncated.
 */
export const ListRow = ({
    icon,
    leading,
    title,
    tag,
    subtitle,
    subtitleLineCount,
    value,
    valueDetail,
    valueDetailColor = 'textSecondary',
    trailing,
    trailingIcon = 'chevron-right',
    color,
    onPress,
    ...containerProps
}) => {
    const Container = onPress ? Touchable : View;
    return (
        <Container style={styles.row} onPress={onPress} {...containerProps}>
            {leading ?? (icon && <Icon name={icon} color={color} />)}
            <View style={styles.content}>
                <View style={[styles.texts, value ? styles.textsBesideValue : styles.textsAlone]}>
                    <View style={styles.titleLine}>
                        <AppText variant="bodyMedium" color={color} style={styles.title}>
                            {title}
                        </AppText>
                        {tag}
                    </View>
                    {Boolean(subtitle) && (
                        <AppText variant="secondary" color="textSecondary" numberOfLines={subtitleLineCount}>
                            {subtitle}
                        </AppText>
                    )}
                </View>
                {Boolean(value) && (
                    <View style={styles.values}>
                        <AppText variant="bodyStrong" isTabular>
                            {value}
                        </AppText>
                        {Boolean(valueDetail) && (
                            <AppText variant="secondary" color={valueDetailColor} isTabular>
                                {valueDetail}
                            </AppText>
                        )}
                    </View>
                )}
            </View>
            {trailing}
            {onPress && trailingIcon && <Icon name={trailingIcon} size={20} color="textTertiary" />}
        </Container>
    );
};

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
        paddingVertical: 10,
    },
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    texts: { flexGrow: 1, gap: 2 },
    textsAlone: { flexBasis: 0 },
    textsBesideValue: { flexBasis: 112 },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    title: { flexShrink: 1 },
    values: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%', gap: 2 },
});
