import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { SectionHeader } from './SectionHeader';

/** Any content under an optional label, with an optional note below it. */
export const Section = ({ title, action, note, children }) => (
    <View style={styles.section}>
        {Boolean(title) && <SectionHeader title={title} action={action} />}
        {children}
        {Boolean(note) && (
            <AppText variant="caption" color="textTertiary" style={styles.note}>
                {note}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    note: { paddingHorizontal: spacing.xs },
});
