import { PREMIUM_FEATURES } from './freeLimits';

const BENEFIT_FEATURES = {
    petitions: [
        PREMIUM_FEATURES.PETITION_TEMPLATES,
        PREMIUM_FEATURES.PETITION_PDF,
        PREMIUM_FEATURES.PETITION_DRAFTS,
    ],
    shifts: [PREMIUM_FEATURES.SHIFT_PATTERNS, PREMIUM_FEATURES.CALENDAR_PDF],
    salary: [PREMIUM_FEATURES.SALARY_HISTORY, PREMIUM_FEATURES.SALARY_CHART, PREMIUM_FEATURES.SALARY_CSV],
    calculations: [PREMIUM_FEATURES.SAVED_CALCULATIONS],
};

/** Lists the benefits, starting with the one that contains `attemptedFeature` if it is given. */
export const listBenefits = attemptedFeature => {
    const benefits = Object.keys(BENEFIT_FEATURES);
    const isAttempted = benefit => BENEFIT_FEATURES[benefit].includes(attemptedFeature);
    return [...benefits.filter(isAttempted), ...benefits.filter(benefit => !isAttempted(benefit))];
};
