import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../config/routes';
import { PREMIUM_FEATURES } from '../../domain/freeLimits';
import { getTemplate } from '../../domain/petitions/templates';
import { usePremiumGate } from '../usePremiumGate';

/**
 * Returns openPetition(templateId, values), which opens the form, after the Paywall if the template is locked.
 * `values` holds inputs by field key: dates as '2027-01-25', everything else as text.
 */
export const useOpenPetition = () => {
    const navigation = useNavigation();
    const { runWithPremium } = usePremiumGate();

    return (templateId, values) => {
        const openForm = () => navigation.navigate(ROUTES.PETITION_FORM, { templateId, values });
        return getTemplate(templateId).premium
            ? runWithPremium(PREMIUM_FEATURES.PETITION_TEMPLATES, openForm)
            : openForm();
    };
};
