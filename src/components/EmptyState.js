import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';

/** Fills a screen or a card that has nothing to show, and says what to do next. `action` is the props of a Button. */
export const EmptyState = ({ icon, tone, title, message, action }) => (
    <View style={styles.container}>
        <IconBadge icon={icon} tone={tone} size={60} />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
            {title}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.message}>
            {message}
        </AppText>
        {action && <Button {...action} style={styles.action} />}
    </View>
);

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: spacing.xl },
    title: { marginTop: spacing.md },
    message: { maxWidth: 300 },
    action: { marginTop: spacing.lg, minWidth: 160 },
});
