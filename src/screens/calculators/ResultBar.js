import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { translate } from '../../locales/i18n';
import { spacing } from '../../theme/tokens';

// A longer label wraps instead of pushing the button to the next line.
const MAX_LABEL_WIDTH_RATIO = 0.55;

// Smaller type keeps the bar on one line, which leaves more of the form visible above the keyboard.
const getValueVariant = (value, isNarrow) => {
    if (isNarrow) {
        return value.length > 9 ? 'figure' : 'display';
    }
    return value.length > 11 ? 'display' : 'result';
};

/** The live result beside the Save button, which moves under a result that leaves it no room. */
export const ResultBar = ({ label, value, onSave }) => {
    const { width } = useWindowDimensions();
    const isNarrow = useIsNarrow();
    const text = value ?? '—';
    return (
        <View style={styles.bar}>
            <View accessible aria-live="polite" testID="calculator-result" style={styles.result}>
                <AppText
                    variant="secondary"
                    color="textSecondary"
                    style={{ maxWidth: width * MAX_LABEL_WIDTH_RATIO }}
                >
                    {label}
                </AppText>
                <AppText
                    variant={getValueVariant(text, isNarrow)}
                    color={value ? 'text' : 'textTertiary'}
                    isTabular
                >
                    {text}
                </AppText>
            </View>
            <Button
                icon={!isNarrow && 'bookmark-outline'}
                label={translate('actions.save')}
                style={styles.button}
                onPress={onSave}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    result: { flexGrow: 1000, maxWidth: '100%' },
    button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
