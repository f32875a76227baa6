import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { ROUTES } from '../../config/routes';
import { createThemedStyles } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';

export const HomeBar = () => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <View style={styles.bar}>
            <Logo size={28} />
            <AppText variant="title" style={styles.name}>
                {t('appName')}
            </AppText>
            <IconButton
                icon="cog-outline"
                label={t('home.settings')}
                onPress={() => navigation.navigate(ROUTES.SETTINGS)}
            />
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    bar: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        backgroundColor: colors.surface,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
    },
    name: { flex: 1 },
}));
