import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListSection } from '../../components/ListSection';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ROUTES } from '../../config/routes';
import { PREMIUM_FEATURES, isTemplateLocked } from '../../domain/freeLimits';
import { searchTopics } from '../../domain/petitions/templates';
import { useOpenPetition } from '../../hooks/petitions/useOpenPetition';
import { usePetitionDraftCount } from '../../hooks/petitions/usePetitionDrafts';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { LockableRow } from './LockableRow';
import { SearchBox } from './SearchBox';

export const PetitionsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { isPremium, runWithPremium } = usePremiumGate();
    const openPetition = useOpenPetition();
    const draftCount = usePetitionDraftCount().data;
    const [query, setQuery] = useState('');
    const topics = searchTopics(query);

    // Drafts that outlast the subscription can still be listed and deleted.
    const openDrafts = () => {
        const openList = () => navigation.navigate(ROUTES.PETITION_DRAFTS);
        return draftCount > 0 ? openList() : runWithPremium(PREMIUM_FEATURES.PETITION_DRAFTS, openList);
    };

    return (
        <ScreenLayout>
            <SearchBox label={t('petitions.search.label')} value={query} onChange={setQuery} />
            {query.trim() === '' && (
                <ListSection>
                    <LockableRow
                        icon="file-document-edit-outline"
                        title={t('petitions.drafts.title')}
                        subtitle={
                            draftCount > 0 ? t('petitions.drafts.count', { count: draftCount }) : undefined
                        }
                        isLocked={!isPremium}
                        onPress={openDrafts}
                    />
                </ListSection>
            )}
            {topics.map(topic => (
                <ListSection key={topic.title} title={topic.title}>
                    {topic.templates.map(template => (
                        <LockableRow
                            key={template.id}
                            icon={template.icon}
                            title={template.shortTitle}
                            subtitle={template.summary}
                            isLocked={isTemplateLocked(template, isPremium)}
                            onPress={() => openPetition(template.id)}
                        />
                    ))}
                </ListSection>
            ))}
            {topics.length === 0 && (
                <EmptyState
                    icon="file-search-outline"
                    title={t('petitions.search.emptyTitle')}
                    message={t('petitions.search.emptyMessage')}
                    action={{
                        label: t('petitions.search.showAll'),
                        variant: 'tinted',
                        onPress: () => setQuery(''),
                    }}
                />
            )}
        </ScreenLayout>
    );
};
