import { useSettings } from '../context/SettingsContext';
import { useToday } from '../context/TodayContext';
import { createDateRule, createTextRule } from '../domain/fieldRules';
import { PROFILE_TEXT_FIELDS, getPayProfile } from '../domain/profile';
import { buildRecord } from '../utils/collections';
import { useForm } from './useForm';

const TEXT_RULES = buildRecord(PROFILE_TEXT_FIELDS, () => createTextRule());
const CHOICE_FIELDS = [
    'educationLevel',
    'taxBracket',
    'titleGroup',
    'allowanceGrade',
    'workSchedule',
    'isContractStaff',
    'isHighRiskUnit',
];

/**
 * A form over the Profile part of Settings. A choice that the user never made stays null in the form's values,
 * while getFieldProps and `payProfile` give its default.
 */
export const useProfileForm = () => {
    const settings = useSettings();
    const today = useToday();
    const form = useForm({
        rules: { ...TEXT_RULES, serviceStartDate: createDateRule({ today }) },
        initialInputs: {
            ...buildRecord(PROFILE_TEXT_FIELDS, name => settings[name] ?? ''),
            ...buildRecord(CHOICE_FIELDS, name => settings[name]),
            serviceStartDate: settings.serviceStartDate,
        },
    });
    const payProfile = getPayProfile({ ...settings, ...form.inputs });

    return {
        ...form,
        payProfile,
        getFieldProps: name => ({
            ...form.getFieldProps(name),
            value: payProfile[name] ?? form.inputs[name],
        }),
    };
};
