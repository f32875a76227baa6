import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createThemedStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';

const getSiteName = url => url.split('/')[2].replace(/^www\./, '');

const Caption = ({ children }) => (
    <AppText variant="caption" color="textSecondary">
        {children}
    </AppText>
);

/** Says how a value was verified. With `source`, it also names the issuing document and links to its publisher. */
export const Citation = ({ source, evidenceText }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const openLink = useOpenLink();

    if (!source) {
        return (
            Boolean(evidenceText) && (
                <View style={styles.panel}>
                    <Caption>{evidenceText}</Caption>
                </View>
            )
        );
    }
    const { label, reference, secondarySources } = source;
    return (
        <Touchable role="link" style={[styles.panel, styles.link]} onPress={() => openLink(reference)}>
            <View style={styles.texts}>
                <AppText variant="secondary">{label}</AppText>
                {Boolean(evidenceText) && <Caption>{evidenceText}</Caption>}
                {secondarySources.length > 0 && (
                    <Caption>{t('sources.readAt', { sites: secondarySources.join(', ') })}</Caption>
                )}
                <AppText variant="captionStrong" color="accent">
                    {getSiteName(reference)}
                </AppText>
            </View>
            <Icon name="open-in-new" size={18} color="accent" />
        </Touchable>
    );
};

const useStyles = createThemedStyles(colors => ({
    panel: {
        marginHorizontal: spacing.sm,
        marginBottom: spacing.sm,
        padding: spacing.sm,
        borderRadius: radius.sm,
        backgroundColor: colors.background,
    },
    link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, gap: 2 },
}));
