// Options for the Profile choices that the calculators and the calendar also offer.
import { ALLOWANCE_GRADES, EDUCATION_LEVELS, TITLE_GROUPS, WORK_SCHEDULES } from '../../domain/profile';
import { translate } from '../../locales/i18n';

const buildOptions = (values, labelGroup) =>
    values.map(value => ({ value, label: translate(`${labelGroup}.${value}`) }));

export const EDUCATION_LEVEL_OPTIONS = buildOptions(EDUCATION_LEVELS, 'educationLevels');
export const TITLE_GROUP_OPTIONS = buildOptions(TITLE_GROUPS, 'titleGroups');
export const ALLOWANCE_GRADE_OPTIONS = buildOptions(ALLOWANCE_GRADES, 'allowanceGrades');

export const WORK_SCHEDULE_OPTIONS = WORK_SCHEDULES.map(value => ({
    value,
    label: translate(`workSchedules.${value}.name`),
    description: translate(`workSchedules.${value}.summary`),
}));
