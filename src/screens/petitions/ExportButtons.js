import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useIsPremium } from '../../hooks/usePremiumGate';
import { spacing } from '../../theme/tokens';

// Below this screen width, the three buttons fit on one line at the largest font scale only without two icons.
const MIN_WIDTH_FOR_ICONS = 350;

export const ExportButtons = memo(({ onCopy, onShare, onPdf }) => {
    const { t } = useTranslation();
    const isPremium = useIsPremium();
    const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
    return (
        <ButtonRow>
            <Button
                variant="secondary"
                icon={hasIcons ? 'content-copy' : undefined}
                label={t('petitions.copy')}
                style={styles.button}
                onPress={onCopy}
            />
            <Button
                variant="secondary"
                icon={hasIcons ? 'export-variant' : undefined}
                label={t('actions.share')}
                style={styles.button}
                onPress={onShare}
            />
            <Button
                icon={isPremium ? 'file-document-outline' : 'lock-outline'}
                label={t('petitions.pdf')}
                accessibilityHint={isPremium ? undefined : t('states.locked')}
                style={styles.button}
                onPress={onPdf}
            />
        </ButtonRow>
    );
});

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
