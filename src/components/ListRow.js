import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row of a list. `leading` replaces the icon, `tag` follows the title and `trailing` follows the value.
 * A pressable row ends in `trailingIcon`; pass null for none. `color` tints the icon and title of an action row.
 * A value moves under the text beside it when both do not fit, so an amount is never truncated.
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
            <View style={styles.lines}>
                <View style={styles.line}>
                    <View style={styles.titleAndTag}>
                        <AppText variant="bodyMedium" color={color} style={styles.text}>
                            {title}
                        </AppText>
                        {tag}
                    </View>
                    {Boolean(value) && (
                        <AppText variant="bodyStrong" isTabular style={styles.value}>
                            {value}
                        </AppText>
                    )}
                </View>
                {Boolean(subtitle || valueDetail) && (
                    <View style={styles.line}>
                        <AppText
                            variant="secondary"
                            color="textSecondary"
                            numberOfLines={subtitleLineCount}
                            style={styles.text}
                        >
                            {subtitle}
                        </AppText>
                        {Boolean(valueDetail) && (
                            <AppText
                                variant="secondary"
                                color={valueDetailColor}
                                isTabular
                                style={styles.value}
                            >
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
    lines: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
    titleAndTag: {
        flexGrow: 1,
        flexBasis: 96,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 6,
    },
    text: { maxWidth: '100%' },
    value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
});
