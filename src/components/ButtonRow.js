import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** Places buttons side by side, and wraps them when their labels do not fit. */
export const ButtonRow = ({ children }) => (
    <View style={styles.row}>
        {Children.toArray(children).map(child => (
            <View key={child.key} style={styles.cell}>
                {child}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    cell: { flexGrow: 1, maxWidth: '100%' },
});
