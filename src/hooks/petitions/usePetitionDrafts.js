import { useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import {
    countPetitionDrafts,
    deletePetitionDraft,
    listPetitionDrafts,
    savePetitionDraft,
} from '../../database/petitionDraftRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

const CHANGED_SCOPES = [QUERY_SCOPES.PETITION_DRAFTS];

export const usePetitionDrafts = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.PETITION_DRAFTS, 'list'],
        queryFn: () => listPetitionDrafts(database),
    });
};

export const usePetitionDraftCount = () => {
    const { database } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.PETITION_DRAFTS, 'count'],
        queryFn: () => countPetitionDrafts(database),
    });
};

export const useSavePetitionDraft = () =>
    useDatabaseMutation(CHANGED_SCOPES, ({ database }, draft) => savePetitionDraft(database, draft));

export const useDeletePetitionDraft = () =>
    useDatabaseMutation(CHANGED_SCOPES, ({ database }, draftId) => deletePetitionDraft(database, draftId));
