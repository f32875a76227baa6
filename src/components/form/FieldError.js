import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export const FieldError = ({ message }) => (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
        <Icon name="alert-circle-outline" size={17} color="danger" />
        <AppText variant="secondary" color="danger" style={styles.message}>
            {message}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    error: { flexDirection: 'row', gap: spacing.xs },
    message: { flex: 1 },
});
