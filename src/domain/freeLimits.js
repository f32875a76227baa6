export const FREE_SAVED_CALCULATION_COUNT = 5;
export const FREE_SALARY_MONTH_COUNT = 6;

export const PREMIUM_FEATURES = {
    SAVED_CALCULATIONS: 'savedCalculations',
    SALARY_HISTORY: 'salaryHistory',
    SALARY_CHART: 'salaryChart',
    SALARY_CSV: 'salaryCsv',
    SHIFT_PATTERNS: 'shiftPatterns',
    CALENDAR_PDF: 'calendarPdf',
    PETITION_TEMPLATES: 'petitionTemplates',
    PETITION_PDF: 'petitionPdf',
    PETITION_DRAFTS: 'petitionDrafts',
};

export const getSavedCalculationLimit = isPremium => (isPremium ? Infinity : FREE_SAVED_CALCULATION_COUNT);

/** Returns how many of the newest salary months are unlocked. */
export const getSalaryMonthLimit = isPremium => (isPremium ? Infinity : FREE_SALARY_MONTH_COUNT);

export const isTemplateLocked = (template, isPremium) => template.premium && !isPremium;
