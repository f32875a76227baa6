import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** Holds AmountLines as one row of a ListSection. */
export const AmountGroup = ({ children }) => <View style={styles.group}>{children}</View>;

const styles = StyleSheet.create({
    group: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
