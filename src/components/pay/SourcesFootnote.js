import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../config/routes';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** Names the `basis` of a result and links to Coefficients and Sources at `valueGroup`. `note` follows it. */
export const SourcesFootnote = memo(({ basis, valueGroup, note }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View style={styles.footnote}>
            <Touchable
                style={styles.link}
                onPress={() => navigation.navigate(ROUTES.SOURCES, { valueGroup })}
            >
                <AppText variant="caption" color="textSecondary">
                    {`${basis} · `}
                    <AppText variant="captionStrong" color="accent">
                        {t('calculators.sourcesLink')}
                    </AppText>
                </AppText>
            </Touchable>
            <AppText variant="caption" color="textTertiary" style={styles.note}>
                {note ?? t('calculators.notes.estimate')}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    // The link's touch target supplies the space above the text.
    footnote: { marginTop: -spacing.lg },
    link: {
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        padding: spacing.xs,
        borderRadius: radius.sm,
    },
    note: { paddingHorizontal: spacing.xs },
});
