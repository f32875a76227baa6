import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../theme/tokens';

export const DisclaimerCheckbox = ({ value, onChange, ...frameProps }) => {
    const { t } = useTranslation();
    return (
        <FieldFrame {...frameProps}>
            <Touchable
                role="checkbox"
                aria-checked={value}
                style={styles.checkbox}
                onPress={() => onChange(!value)}
            >
                <Icon
                    name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    size={24}
                    color={value ? 'accent' : 'textTertiary'}
                />
                <AppText variant="secondary" color="textSecondary" style={styles.label}>
                    {t('onboarding.disclaimer')}
                </AppText>
            </Touchable>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    checkbox: { flexDirection: 'row', gap: spacing.md, borderRadius: radius.sm },
    label: { flex: 1 },
});
