import { useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../config/queryClient';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { updateSettings } from '../database/settingsRepository';
import { useDatabaseMutation } from './useDatabaseMutation';

const STEP_FLAG = 'onboardingStep';
const CHANGED_SCOPES = [QUERY_SCOPES.ONBOARDING, QUERY_SCOPES.SETTINGS];

/** Returns 'welcome', 'profile' or 'done', or null while the stored step loads. */
export const useOnboardingStep = () => {
    const { flagStorage } = useServices();
    const { disclaimerAccepted } = useSettings();
    const storedStep = useQuery({
        queryKey: [QUERY_SCOPES.ONBOARDING],
        queryFn: () => flagStorage.getItem(STEP_FLAG),
    });

    if (storedStep.isPending) {
        return null;
    }
    if (!disclaimerAccepted) {
        return 'welcome';
    }
    return storedStep.data === 'profile' ? 'profile' : 'done';
};

export const useAcceptWelcome = () => {
    const storeStep = useDatabaseMutation([QUERY_SCOPES.ONBOARDING], ({ flagStorage }) =>
        flagStorage.setItem(STEP_FLAG, 'profile'),
    );
    const storeProfession = useDatabaseMutation([QUERY_SCOPES.SETTINGS], ({ database }, profession) =>
        updateSettings(database, { profession, disclaimerAccepted: true }),
    );
    // The step is stored and reloaded first, so Home never shows between the two screens.
    return async profession => {
        const { isSuccess } = await storeStep();
        if (isSuccess) {
            await storeProfession(profession);
        }
    };
};

/** Returns a function that ends onboarding, after saving the Profile values if it is given any. */
export const useFinishOnboarding = () =>
    useDatabaseMutation(CHANGED_SCOPES, async ({ database, flagStorage }, profile) => {
        if (profile) {
            await updateSettings(database, profile);
        }
        await flagStorage.removeItem(STEP_FLAG);
    });
