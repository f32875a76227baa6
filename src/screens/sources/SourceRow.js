import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../hooks/useOpenLink';
import { sizes, spacing } from '../../theme/tokens';

const getSiteName = url => url.split('/')[2].replace(/^www\./, '');

/** Names a source, opens its publisher's page, and lists the secondary sources in which it was read. */
export const SourceRow = ({ source: { label, reference, secondarySources } }) => {
    const { t } = useTranslation();
    const openLink = useOpenLink();
    return (
        <Touchable role="link" style={styles.row} onPress={() => openLink(reference)}>
            <View style={styles.texts}>
                <AppText variant="secondary" color="textSecondary">
                    {`${label} · `}
                    <AppText variant="label" color="accent">
                        {getSiteName(reference)}
                    </AppText>
                </AppText>
                {secondarySources.length > 0 && (
                    <AppText variant="caption" color="textTertiary">
                        {t('sources.readAt', { sites: secondarySources.join(', ') })}
                    </AppText>
                )}
            </View>
            <Icon name="open-in-new" size={18} color="accent" />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    texts: { flex: 1, gap: 2 },
});
