import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { ScreenLayout } from '../../components/ScreenLayout';
import { spacing } from '../../theme/tokens';

/** The frame of the Paywall: the product name with a close button that never scrolls away, then the heading. */
export const PaywallLayout = ({ headline, introduction, footer, children }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const header = (
        <View style={styles.bar}>
            <Logo size={32} />
            <AppText role="heading" variant="title" style={styles.name}>
                {t('premium.title')}
            </AppText>
            <IconButton icon="close" label={t('actions.close')} onPress={navigation.goBack} />
        </View>
    );
    return (
        <ScreenLayout isPlain header={header} footer={footer}>
            <View style={styles.heading}>
                <AppText role="heading" variant="display">
                    {headline}
                </AppText>
                <AppText color="textSecondary">{introduction}</AppText>
            </View>
            {children}
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingVertical: spacing.xs,
    },
    name: { flex: 1 },
    heading: { gap: 6, marginTop: -spacing.sm },
});
