export const ROUTES = {
    WELCOME: 'Welcome',
    ONBOARDING_IMPORT: 'OnboardingImport',
    PROFILE_PROMPT: 'ProfilePrompt',

    TABS: 'Tabs',
    HOME: 'Home',
    CALENDAR: 'Calendar',
    SALARY: 'Salary',
    PETITIONS: 'Petitions',

    ALL_TOOLS: 'AllTools',
    EXTRA_LESSON_CALCULATOR: 'ExtraLessonCalculator',
    DUTY_CALCULATOR: 'DutyCalculator',
    TRAVEL_CALCULATOR: 'TravelCalculator',
    RAISE_CALCULATOR: 'RaiseCalculator',
    OVERTIME_CALCULATOR: 'OvertimeCalculator',
    LEAVE_CALCULATOR: 'LeaveCalculator',
    LEAVE_EDITOR: 'LeaveEditor',
    SAVED_CALCULATIONS: 'SavedCalculations',
    SOURCES: 'Sources',

    SHIFT_EDITOR: 'ShiftEditor',
    SHIFT_TYPES: 'ShiftTypes',
    SHIFT_TYPE_EDITOR: 'ShiftTypeEditor',
    DUTY_SWAP: 'DutySwap',
    PATTERN_EDITOR: 'PatternEditor',
    PATTERN_RUNS: 'PatternRuns',

    SALARY_MONTH_EDITOR: 'SalaryMonthEditor',
    SALARY_MONTH_DETAIL: 'SalaryMonthDetail',

    PETITION_FORM: 'PetitionForm',
    PETITION_DRAFTS: 'PetitionDrafts',
    PDF_PREVIEW: 'PdfPreview',

    PAYWALL: 'Paywall',
    SETTINGS: 'Settings',
    PROFILE: 'Profile',
    BACKUP_IMPORT: 'BackupImport',
    LEGAL_TEXT: 'LegalText',
};
