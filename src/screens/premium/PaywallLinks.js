import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextLink } from '../../components/TextLink';
import { ROUTES } from '../../config/routes';
import { spacing } from '../../theme/tokens';

/** The links to the terms and the privacy text, after those in `children`. */
export const PaywallLinks = ({ children }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View style={styles.links}>
            {children}
            <View style={styles.legalLinks}>
                {['terms', 'privacy'].map(textId => (
                    <TextLink
                        key={textId}
                        label={t(`premium.links.${textId}`)}
                        onPress={() => navigation.navigate(ROUTES.LEGAL_TEXT, { textId })}
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    // The touch targets extend over the gap above and the padding below.
    links: {
        flexGrow: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'flex-end',
        justifyContent: 'center',
        columnGap: spacing.md,
        marginTop: -spacing.lg,
        marginBottom: -spacing.lg,
    },
    legalLinks: { flexDirection: 'row', gap: spacing.md },
});
