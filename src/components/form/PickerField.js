import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

/** A field that shows `text` and opens a picker. With onClear, a filled field can be emptied. */
export const PickerField = ({
    label,
    text,
    placeholder,
    icon,
    onPress,
    onClear,
    children,
    ...frameProps
}) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const shownText = text ?? placeholder ?? t('actions.select');
    const canClear = Boolean(text && onClear);

    const handlePress = () => {
        Keyboard.dismiss();
        onPress();
    };

    return (
        <FieldFrame label={label} {...frameProps}>
            <View style={[styles.box, Boolean(frameProps.error) && styles.invalid]}>
                <Touchable aria-label={`${label}: ${shownText}`} style={styles.button} onPress={handlePress}>
                    <AppText color={text ? 'text' : 'textTertiary'} style={styles.text}>
                        {shownText}
                    </AppText>
                    {!canClear && <Icon name={icon} size={20} color="textTertiary" />}
                </Touchable>
                {canClear && (
                    <IconButton
                        icon="close-circle-outline"
                        size={20}
                        color="textTertiary"
                        label={`${t('actions.clear')}: ${label}`}
                        onPress={onClear}
                    />
                )}
            </View>
            {children}
        </FieldFrame>
    );
};

const useStyles = createThemedStyles(colors => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        borderRadius: radius.md,
        overflow: 'hidden',
    },
    invalid: { borderWidth: 2, borderColor: colors.danger },
    button: {
        flex: 1,
        minHeight: sizes.control - 2,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
}));
