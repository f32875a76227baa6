import { useContext, useRef } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { createThemedStyles } from '../../theme/theme';
import { MAX_FONT_SCALE, fonts, radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FocusedInputContext } from '../FormScrollView';
import { ValueInput } from './inputValue';

// Paper animates its floating label on focus and blur, also when there is no label.
const WITHOUT_ANIMATION = { animation: { scale: 0 } };

/** A bordered input for a withInputValue component, which supplies its text. `unit` follows the text. */
export const TextBox = ({
    label,
    unit,
    hasError,
    isNumeric,
    multiline,
    onChange,
    onFocus,
    style,
    ...inputProps
}) => {
    const styles = useStyles();
    const box = useRef(null);
    const focusedInput = useContext(FocusedInputContext);

    const handleFocus = () => {
        focusedInput.current = box.current;
        onFocus?.();
    };

    const handleBlur = () => {
        if (focusedInput.current === box.current) {
            focusedInput.current = null;
        }
    };

    // Paper draws the outline and its focus and error states. Its own input style assumes a floating label.
    const renderInput = nativeProps => (
        <View ref={box} collapsable={false} style={styles.content}>
            <ValueInput
                {...nativeProps}
                style={[styles.input, isNumeric && styles.numeric, multiline && styles.multiline]}
            />
            {Boolean(unit) && (
                <AppText variant="secondary" color="textTertiary" aria-hidden style={styles.unit}>
                    {unit}
                </AppText>
            )}
        </View>
    );

    return (
        <TextInput
            mode="outlined"
            dense
            // Without a value, Paper would keep its own copy of the text in state.
            value=""
            theme={WITHOUT_ANIMATION}
            aria-label={label}
            error={hasError}
            multiline={multiline}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            outlineStyle={styles.outline}
            style={style}
            render={renderInput}
            onChangeText={onChange}
            onFocus={handleFocus}
            onBlur={handleBlur}
            {...inputProps}
        />
    );
};

const useStyles = createThemedStyles(colors => ({
    outline: { borderRadius: radius.md },
    content: { flexDirection: 'row', alignItems: 'center' },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.control,
        paddingHorizontal: spacing.md,
        paddingVertical: 0,
        fontFamily: fonts.regular,
        fontSize: 15,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    numeric: {
        minHeight: sizes.touchTarget,
        fontFamily: fonts.semiBold,
        textAlign: 'right',
        fontVariant: ['tabular-nums'],
    },
    multiline: { minHeight: 88, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
    unit: { marginLeft: -6, marginRight: spacing.md },
}));
