import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// A line gets a row container only when it has a second part, because each view adds to a list's mount time.
const Line = ({ end, children }) =>
    end ? (
        <View style={styles.line}>
            {children}
            {end}
        </View>
    ) : (
        children
    );

const TitleLine = ({ title, tag, value, color }) => {
    const valueText = value && (
        <AppText variant="bodyStrong" isTabular style={styles.value}>
            {value}
        </AppText>
    );
    const titleStyle = Boolean(value) && styles.titleBesideValue;
    return (
        <Line end={valueText}>
            {tag ? (
                <View style={[styles.titleAndTag, titleStyle]}>
                    <AppText variant="bodyMedium" color={color} style={styles.text}>
                        {title}
                    </AppText>
                    {tag}
                </View>
            ) : (
                <AppText variant="bodyMedium" color={color} style={titleStyle}>
                    {title}
                </AppText>
            )}
        </Line>
    );
};

const SubtitleLine = ({ subtitle, lineCount, valueDetail, valueDetailColor = 'textSecondary' }) => {
    const detailText = valueDetail && (
        <AppText variant="secondary" color={valueDetailColor} isTabular style={styles.value}>
            {valueDetail}
        </AppText>
    );
    return (
        <Line end={detailText}>
            <AppText variant="secondary" color="textSecondary" numberOfLines={lineCount} style={styles.text}>
                {subtitle}
            </AppText>
        </Line>
    );
};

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
    valueDetailColor,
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
                <TitleLine title={title} tag={tag} value={value} color={color} />
                {Boolean(subtitle || valueDetail) && (
                    <SubtitleLine
                        subtitle={subtitle}
                        lineCount={subtitleLineCount}
                        valueDetail={valueDetail}
                        valueDetailColor={valueDetailColor}
                    />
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
    titleBesideValue: { flexGrow: 1, flexBasis: 96, minWidth: 0 },
    titleAndTag: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    text: { maxWidth: '100%' },
    value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
});
