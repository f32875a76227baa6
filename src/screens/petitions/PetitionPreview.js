import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { InlineAlert } from '../../components/InlineAlert';
import { Section } from '../../components/Section';
import { isCompleteAddressee } from '../../domain/petitions/addressee';
import { composePetition } from '../../domain/petitions/composePetition';
import { spacing } from '../../theme/tokens';
import { PetitionPaper } from './PetitionPaper';

export const PetitionPreview = ({ template, form }) => {
    const { t } = useTranslation();
    const { addressee } = form.values;
    const errorCount = Object.keys(form.errors).length;
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <InlineAlert message={t('petitions.sampleNotice')} />
            {errorCount > 0 && (
                <InlineAlert
                    tone="accent"
                    icon="pencil-outline"
                    message={t('petitions.completeFields', { count: errorCount })}
                    onPress={form.showErrors}
                />
            )}
            {addressee !== null && !isCompleteAddressee(addressee) && (
                <InlineAlert
                    tone="accent"
                    icon="pencil-outline"
                    message={t('petitions.incompleteAddressee')}
                    onPress={() => form.showField('addressee')}
                />
            )}
            <Section note={t('petitions.signingNote')}>
                <PetitionPaper petition={composePetition(template, form)} />
            </Section>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
