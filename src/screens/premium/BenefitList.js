import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { FREE_SAVED_CALCULATION_COUNT } from '../../domain/freeLimits';
import { spacing } from '../../theme/tokens';

const BENEFIT_ICONS = {
    petitions: 'file-document-outline',
    shifts: 'calendar-sync-outline',
    salary: 'chart-line',
    calculations: 'bookmark-outline',
};

export const BenefitList = ({ benefits }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.list}>
            {benefits.map(benefit => (
                <View key={benefit} accessible testID="benefit" style={styles.benefit}>
                    <IconBadge icon={BENEFIT_ICONS[benefit]} />
                    <View style={styles.texts}>
                        <AppText variant="bodyStrong">{t(`premium.benefits.${benefit}.title`)}</AppText>
                        <AppText variant="secondary" color="textSecondary">
                            {t(`premium.benefits.${benefit}.detail`, {
                                calculationCount: FREE_SAVED_CALCULATION_COUNT,
                            })}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    list: { gap: spacing.md },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
});
