import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../theme/tokens';

const LONG_VALUE_LENGTH = 10;

/** The live result beside the Save button, which moves under a result that leaves it no room. */
export const ResultBar = ({ label, value, onSave }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.bar}>
            <View accessible aria-live="polite" testID="calculator-result" style={styles.result}>
                <AppText variant="secondary" color="textSecondary" style={styles.label}>
                    {label}
                </AppText>
                <AppText
                    variant={value?.length > LONG_VALUE_LENGTH ? 'display' : 'result'}
                    color={value ? 'text' : 'textTertiary'}
                    isTabular
                >
                    {value ?? '—'}
                </AppText>
            </View>
            <Button label={t('actions.save')} style={styles.button} onPress={onSave} />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    result: { flexGrow: 1000, maxWidth: '100%' },
    // A long label wraps instead of widening the result.
    label: { width: 0, minWidth: '100%' },
    button: { flexGrow: 1, minWidth: 88, paddingHorizontal: spacing.md },
});
