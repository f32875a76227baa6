import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { radius, sizes, spacing, tones } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tinted notice in the flow of a screen. With onPress, the whole notice is a button. */
export const InlineAlert = ({ tone = 'warning', icon = 'information-outline', title, message, onPress }) => {
    const { foreground, background } = tones[tone];
    const style = [styles.alert, { backgroundColor: useColors()[background] }];
    const content = (
        <>
            <View style={styles.body}>
                <Icon name={icon} size={18} color={foreground} />
                <View style={styles.texts}>
                    {Boolean(title) && (
                        <AppText variant="label" color={foreground}>
                            {title}
                        </AppText>
                    )}
                    <AppText variant="secondary" color={foreground}>
                        {message}
                    </AppText>
                </View>
            </View>
            {onPress && <Icon name="chevron-right" size={18} color={foreground} />}
        </>
    );

    return onPress ? (
        <Touchable style={style} onPress={onPress}>
            {content}
        </Touchable>
    ) : (
        <View accessible role={tone === 'danger' ? 'alert' : undefined} style={style}>
            {content}
        </View>
    );
};

const styles = StyleSheet.create({
    alert: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: 10,
        borderRadius: radius.md,
    },
    body: { flex: 1, flexDirection: 'row', gap: spacing.sm },
    texts: { flex: 1, gap: 2 },
});
