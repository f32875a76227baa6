import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { spacing } from '../../theme/tokens';

/** `action` is an optional control opposite the logo. */
export const OnboardingHeading = ({ headline, introduction, action }) => (
    <View style={styles.heading}>
        <View style={styles.logoRow}>
            <Logo size={52} />
            {action}
        </View>
        <AppText role="heading" variant="result">
            {headline}
        </AppText>
        <AppText color="textSecondary">{introduction}</AppText>
    </View>
);

const styles = StyleSheet.create({
    heading: { gap: spacing.sm, paddingTop: spacing.sm },
    logoRow: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginBottom: spacing.md,
        // Offsets the button's padding, so its label ends at the screen's margin.
        marginRight: -spacing.md,
    },
});
