import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { InlineAlert } from '../../components/InlineAlert';
import { ScreenLayout } from '../../components/ScreenLayout';
import { STORE_NAME } from '../../config/store';
import { useHeaderTitle } from '../../hooks/useHeaderTitle';
import { spacing } from '../../theme/tokens';

/** Shows the text of legal.json that route.params.textId names: 'terms', 'privacy' or 'disclaimer'. */
export const LegalTextScreen = ({ route }) => {
    const { t } = useTranslation();
    const { title, summary, sections } = t(`legal.${route.params.textId}`, {
        returnObjects: true,
        store: STORE_NAME,
    });
    useHeaderTitle(title);

    return (
        <ScreenLayout isPlain>
            <InlineAlert tone="accent" message={summary} />
            {sections.map(({ heading, body }) => (
                <View key={heading} style={styles.section}>
                    <AppText role="heading" variant="bodyStrong">
                        {heading}
                    </AppText>
                    <AppText color="textSecondary">{body}</AppText>
                </View>
            ))}
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
