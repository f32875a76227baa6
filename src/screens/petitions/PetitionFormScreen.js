import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormScrollView } from '../../components/FormScrollView';
import { HeaderAction } from '../../components/HeaderAction';
import { ScreenLayout } from '../../components/ScreenLayout';
import { getTemplate } from '../../domain/petitions/templates';
import { usePetitionActions } from '../../hooks/petitions/usePetitionActions';
import { usePetitionForm } from '../../hooks/petitions/usePetitionForm';
import { useHeaderTitle } from '../../hooks/useHeaderTitle';
import { spacing } from '../../theme/tokens';
import { ExportButtons } from './ExportButtons';
import { PetitionFields } from './PetitionFields';
import { PetitionPreview } from './PetitionPreview';
import { ViewSwitcher } from './ViewSwitcher';

/** route.params is { templateId, values, draftId }; `values` holds the inputs to start from. */
export const PetitionFormScreen = ({ route }) => {
    const { t } = useTranslation();
    const { templateId, values, draftId } = route.params;
    const template = getTemplate(templateId);
    const form = usePetitionForm(template, values);
    const actions = usePetitionActions(template, form, draftId);
    const isPreviewOpen = form.view === 'preview';
    useHeaderTitle(template.shortTitle);

    return (
        <ScreenLayout
            isScrollable={false}
            header={<ViewSwitcher view={form.view} onChange={form.setView} />}
            footer={
                <ExportButtons
                    onCopy={actions.copyText}
                    onShare={actions.shareText}
                    onPdf={actions.openPdf}
                />
            }
        >
            {/* The fields stay mounted behind the preview, so switching back is immediate. */}
            <FormScrollView style={isPreviewOpen && styles.hidden} contentContainerStyle={styles.content}>
                <PetitionFields template={template} form={form} />
            </FormScrollView>
            {isPreviewOpen && <PetitionPreview template={template} form={form} />}
            <HeaderAction
                icon="content-save-outline"
                label={t('petitions.drafts.save')}
                onPress={actions.saveDraft}
            />
            <DiscardGuard isDirty={form.isDirty} />
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    hidden: { display: 'none' },
    content: { gap: 20, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
