import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useIsPremium } from '../../hooks/usePremiumGate';
import { spacing } from '../../theme/tokens';

export const ExportButtons = ({ onCopy, onShare, onPdf }) => {
    const { t } = useTranslation();
    const isPremium = useIsPremium();
    return (
        <ButtonRow>
            <Button
                variant="secondary"
                icon="content-copy"
                label={t('petitions.copy')}
                style={styles.button}
                onPress={onCopy}
            />
            <Button
                variant="secondary"
                icon="export-variant"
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
};

// The narrow padding keeps the three buttons on one line at 320 dp with large text.
const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
