import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FieldFrame } from './FieldFrame';
import { withInputValue } from './inputValue';
import { getNumberInputProps } from './numberKinds';
import { TextBox } from './TextBox';

const INPUT_WIDTH = 116;
const MONEY_INPUT_WIDTH = 156;

/** A row of a ListSection with a number input beside its label. `kind` is a key of NUMBER_KINDS. */
export const NumberRow = withInputValue(({ kind, label, hint, error, scrollRequest, ...inputProps }) => {
    const fontScale = useFontScale();
    const width = (kind === 'money' ? MONEY_INPUT_WIDTH : INPUT_WIDTH) * fontScale;
    return (
        <FieldFrame error={error} scrollRequest={scrollRequest} style={styles.frame}>
            <View style={styles.row}>
                <View style={styles.texts}>
                    <AppText variant="bodyMedium">{label}</AppText>
                    {Boolean(hint) && (
                        <AppText variant="secondary" color="textSecondary">
                            {hint}
                        </AppText>
                    )}
                </View>
                <TextBox
                    isNumeric
                    label={label}
                    placeholder="0"
                    hasError={Boolean(error)}
                    style={[styles.input, { width }]}
                    {...getNumberInputProps(kind)}
                    {...inputProps}
                />
            </View>
        </FieldFrame>
    );
});

const styles = StyleSheet.create({
    frame: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 6 },
    texts: { flexGrow: 1000, flexBasis: 112, gap: 2 },
    // The label takes the spare width; the input grows only when it wraps to a line of its own.
    input: { flexGrow: 1 },
});
