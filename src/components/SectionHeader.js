import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

/** A small label over a group. `action` is the props of a TextLink on the right. */
export const SectionHeader = memo(({ title, action }) => (
    <View style={styles.header}>
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
            {title}
        </AppText>
        {action && <TextLink {...action} style={styles.action} />}
    </View>
));

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.xs,
        zIndex: 1,
    },
    title: { flex: 1 },
    // The touch target extends over the gaps above and below, so a header is as high with an action as without.
    action: { marginVertical: -13 },
});
