import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { ScreenLayout } from '../../components/ScreenLayout';
import { listBenefits } from '../../domain/premiumBenefits';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { BenefitArtwork } from './BenefitArtwork';
import { BenefitList } from './BenefitList';

// Below this width, divided by the font scale, the headline needs the artwork's space.
const ARTWORK_MIN_WIDTH = 340;

/** The frame of the Paywall: a close button that never scrolls away, a headline, and the benefits led by `feature`. */
export const PaywallLayout = ({ feature, headline, introduction, footer, children }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const { width, fontScale } = useWindowDimensions();
    const benefits = listBenefits(feature);

    const header = (
        <View style={styles.bar}>
            <Logo size={28} />
            <AppText role="heading" variant="title" style={styles.title}>
                {t('premium.title')}
            </AppText>
            <IconButton icon="close" label={t('actions.close')} onPress={navigation.goBack} />
        </View>
    );
    return (
        <ScreenLayout isPlain header={header} footer={footer}>
            <View style={styles.banner}>
                <View style={styles.texts}>
                    <AppText role="heading" variant="figure">
                        {headline}
                    </AppText>
                    <AppText variant="secondary" color="textSecondary">
                        {introduction}
                    </AppText>
                </View>
                {width / fontScale >= ARTWORK_MIN_WIDTH && <BenefitArtwork benefit={benefits[0]} />}
            </View>
            <BenefitList benefits={benefits} />
            {children}
        </ScreenLayout>
    );
};

const useStyles = createThemedStyles(colors => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingVertical: spacing.xs,
    },
    title: { flex: 1 },
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        marginTop: -spacing.md,
        padding: spacing.lg,
        borderRadius: radius.xl,
        backgroundColor: colors.accentTint,
    },
    texts: { flex: 1, gap: 6 },
}));
