import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { buildPetitionFileName, buildPetitionHtml } from '../../documents/petitionPdf';
import { buildPetitionText } from '../../documents/petitionText';
import { PREMIUM_FEATURES } from '../../domain/freeLimits';
import { composePetition } from '../../domain/petitions/composePetition';
import { buildDraft } from '../../domain/petitions/drafts';
import { useStableCallback } from '../useStableCallback';
import { usePremiumGate } from '../usePremiumGate';
import { useShare } from '../useShare';
import { useSavePetitionDraft } from './usePetitionDrafts';

/** Returns the actions on the petition in `form`. Saving writes to one draft: openedDraftId, or a new one. */
export const usePetitionActions = (template, form, openedDraftId) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clipboard, clock, createId } = useServices();
    const { runWithPremium } = usePremiumGate();
    const showToast = useShowToast();
    const storeDraft = useSavePetitionDraft();
    const openShareSheet = useShare(({ shareService }, text) => shareService.shareText({ text }));
    const [draftId] = useState(() => openedDraftId ?? createId());
    const [hasStoredDraft, setHasStoredDraft] = useState(Boolean(openedDraftId));

    const buildText = () => buildPetitionText(composePetition(template, form));

    // Exported text outlives the form, but it does not update a stored draft, whose edits must stay guarded.
    const markExported = () => {
        if (!hasStoredDraft) {
            form.markClean();
        }
    };

    const copyText = () => {
        clipboard.copyText(buildText());
        markExported();
        const hasBlanks = Object.keys(form.errors).length > 0;
        showToast({ message: t(hasBlanks ? 'petitions.copiedWithBlanks' : 'petitions.copied') });
    };

    const shareText = async () => {
        if (await openShareSheet(buildText())) {
            markExported();
        }
    };

    const openPdf = () => {
        navigation.navigate(ROUTES.PDF_PREVIEW, {
            html: buildPetitionHtml(composePetition(template, form)),
            fileName: buildPetitionFileName(template, form.values.petitionDate),
        });
    };

    const saveDraft = async () => {
        const updatedAt = clock.now().toISOString();
        const draft = buildDraft({ id: draftId, templateId: template.id, inputs: form.inputs, updatedAt });
        const { isSuccess } = await storeDraft(draft);
        if (isSuccess) {
            setHasStoredDraft(true);
            form.markClean();
            showToast({ message: t('petitions.drafts.saved') });
        }
    };

    // Stable handlers keep the buttons from re-rendering on each keystroke.
    return {
        copyText: useStableCallback(() => form.runIfValid(copyText)),
        shareText: useStableCallback(() => form.runIfValid(shareText)),
        openPdf: useStableCallback(() =>
            runWithPremium(PREMIUM_FEATURES.PETITION_PDF, () => form.runIfComplete(openPdf)),
        ),
        saveDraft: useStableCallback(() =>
            runWithPremium(PREMIUM_FEATURES.PETITION_DRAFTS, () => form.runIfValid(saveDraft)),
        ),
    };
};
