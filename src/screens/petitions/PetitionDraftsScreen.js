import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { InlineAlert } from '../../components/InlineAlert';
import { ListItemFrame } from '../../components/ListItemFrame';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ROUTES } from '../../config/routes';
import { useShowToast } from '../../context/ToastContext';
import { PREMIUM_FEATURES } from '../../domain/freeLimits';
import { getDraftInputs } from '../../domain/petitions/drafts';
import {
    useDeletePetitionDraft,
    usePetitionDrafts,
    useSavePetitionDraft,
} from '../../hooks/petitions/usePetitionDrafts';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useStableCallback } from '../../hooks/useStableCallback';
import { spacing } from '../../theme/tokens';
import { DraftRow } from './DraftRow';

export const PetitionDraftsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { isPremium, runWithPremium } = usePremiumGate();
    const draftsQuery = usePetitionDrafts();
    const saveDraft = useSavePetitionDraft();
    const deleteDraft = useDeletePetitionDraft();
    const showToast = useShowToast();

    const openDraft = useStableCallback(draft =>
        runWithPremium(PREMIUM_FEATURES.PETITION_DRAFTS, () =>
            navigation.navigate(ROUTES.PETITION_FORM, {
                templateId: draft.templateId,
                values: getDraftInputs(draft),
                draftId: draft.id,
            }),
        ),
    );

    const deleteWithUndo = useStableCallback(async draft => {
        const { isSuccess } = await deleteDraft(draft.id);
        if (isSuccess) {
            showToast({
                message: t('petitions.drafts.deleted'),
                action: { label: t('actions.undo'), onPress: () => saveDraft(draft) },
            });
        }
    });

    const emptyState = (
        <EmptyState
            icon="file-document-edit-outline"
            title={t('petitions.drafts.emptyTitle')}
            message={t('petitions.drafts.emptyMessage')}
            action={{ label: t('petitions.drafts.chooseTemplate'), onPress: navigation.goBack }}
        />
    );

    const renderList = drafts => (
        <FlatList
            data={drafts}
            initialNumToRender={6}
            windowSize={3}
            maxToRenderPerBatch={4}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                isPremium ? null : (
                    <InlineAlert tone="accent" icon="lock-outline" message={t('petitions.drafts.locked')} />
                )
            }
            ListHeaderComponentStyle={styles.header}
            renderItem={({ item: draft, index }) => (
                <ListItemFrame isFirst={index === 0} isLast={index === drafts.length - 1}>
                    <DraftRow
                        draft={draft}
                        isLocked={!isPremium}
                        onOpen={openDraft}
                        onDelete={deleteWithUndo}
                    />
                </ListItemFrame>
            )}
        />
    );

    return (
        <ScreenLayout isScrollable={false}>
            <QueryContent query={draftsQuery}>
                {drafts => (drafts.length > 0 ? renderList(drafts) : emptyState)}
            </QueryContent>
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    content: { padding: spacing.lg },
    header: { marginBottom: spacing.lg },
});
