import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** Wraps Chips over as many lines as they need. With `label`, it is the radio group of selectable Chips. */
export const ChipGroup = ({ label, children }) => (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.group}>
        {children}
    </View>
);

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
