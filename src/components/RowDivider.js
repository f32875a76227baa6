import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../theme/tokens';

export const RowDivider = memo(() => <Divider bold style={styles.divider} />);

const styles = StyleSheet.create({ divider: { marginLeft: spacing.lg } });
