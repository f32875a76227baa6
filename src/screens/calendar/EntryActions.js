import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ROUTES } from '../../config/routes';
import { PREMIUM_FEATURES } from '../../domain/freeLimits';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { spacing } from '../../theme/tokens';

/** The two ways to add many entries at once. */
export const EntryActions = memo(({ onStartQuickAdd }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isPremium, runWithPremium } = usePremiumGate();

    const openPatternEditor = () =>
        runWithPremium(PREMIUM_FEATURES.SHIFT_PATTERNS, () => navigation.navigate(ROUTES.PATTERN_EDITOR));

    return (
        <ButtonRow>
            <Button
                variant="secondary"
                icon="gesture-tap"
                label={t('calendar.quickAdd.start')}
                style={styles.button}
                onPress={onStartQuickAdd}
            />
            <Button
                variant="secondary"
                icon={isPremium ? 'repeat' : 'lock-outline'}
                label={t('calendar.applyPattern')}
                accessibilityHint={isPremium ? undefined : t('states.locked')}
                style={styles.button}
                onPress={openPatternEditor}
            />
        </ButtonRow>
    );
});

// Narrower padding keeps both buttons on one line at 320 dp.
const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.sm } });
