import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { REQUIRED_ERROR_KEY } from '../../domain/fieldRules';
import { translate } from '../../locales/i18n';
import { spacing } from '../../theme/tokens';

/** Takes the place of a breakdown: it points to the invalid field of `form`, or shows `message`. */
export const EmptyBreakdown = ({ form, message }) => {
    const hasInvalidInput = Object.values(form.errors).some(error => error.key !== REQUIRED_ERROR_KEY);
    return (
        <Section title={translate('calculators.breakdown.title')}>
            <Card style={styles.card}>
                <Icon name="receipt-text-outline" color="textTertiary" />
                <AppText variant="secondary" color="textSecondary" style={styles.message}>
                    {hasInvalidInput ? translate('calculators.breakdown.invalid') : message}
                </AppText>
            </Card>
        </Section>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
    message: { flex: 1 },
});
