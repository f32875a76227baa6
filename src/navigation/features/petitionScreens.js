import { ROUTES } from '../../config/routes';
import { PetitionDraftsScreen } from '../../screens/petitions/PetitionDraftsScreen';
import { PetitionFormScreen } from '../../screens/petitions/PetitionFormScreen';
import { PetitionsScreen } from '../../screens/petitions/PetitionsScreen';

export const petitionScreens = [
    {
        name: ROUTES.PETITIONS,
        component: PetitionsScreen,
        titleKey: 'petitions.title',
        tab: { labelKey: 'petitions.tab', icon: 'file-document-outline' },
    },
    { name: ROUTES.PETITION_FORM, component: PetitionFormScreen, titleKey: 'petitions.tab' },
    { name: ROUTES.PETITION_DRAFTS, component: PetitionDraftsScreen, titleKey: 'petitions.drafts.title' },
];
