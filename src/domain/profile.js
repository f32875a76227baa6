export const PROFESSIONS = ['teacher', 'health', 'police', 'admin'];
export const EDUCATION_LEVELS = ['associate', 'bachelor', 'master', 'doctorate'];
export const TAX_BRACKETS = [1, 2, 3, 4, 5];
export const WORK_SCHEDULES = ['daytime', 'rotating'];
export const ALLOWANCE_GRADES = [
    'grade5To15',
    'grade1To4',
    'indicator3600',
    'indicator6400',
    'indicator8000',
];
export const HEALTH_TITLE_GROUPS = [
    'specialist',
    'physician',
    'dentistPharmacist',
    'healthGraduate',
    'healthHighSchool',
    'healthOther',
];
export const TITLE_GROUPS = [...HEALTH_TITLE_GROUPS, 'teacher', 'generalOvertime', 'police'];

export const PROFILE_TEXT_FIELDS = ['fullName', 'title', 'institution', 'unit', 'registryNo', 'address'];

const DEFAULT_TITLE_GROUPS = {
    teacher: 'teacher',
    health: 'healthGraduate',
    police: 'police',
    admin: 'generalOvertime',
};

export const isHealthTitleGroup = titleGroup => HEALTH_TITLE_GROUPS.includes(titleGroup);

/**
 * Returns the Profile values that pay depends on, with defaults for those never chosen. Settings stores null
 * for such a value, so the title group follows the profession until the user picks one.
 */
export const getPayProfile = settings => ({
    educationLevel: settings.educationLevel ?? 'bachelor',
    taxBracket: settings.taxBracket ?? 1,
    allowanceGrade: settings.allowanceGrade ?? 'grade5To15',
    titleGroup: settings.titleGroup ?? DEFAULT_TITLE_GROUPS[settings.profession],
    isContractStaff: settings.isContractStaff,
    isHighRiskUnit: settings.isHighRiskUnit,
    workSchedule: settings.workSchedule,
});
