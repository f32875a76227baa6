import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { createDateRule, createIntegerRule, readFields } from '../../domain/fieldRules';
import { calculateLeaveEntitlement } from '../../domain/leave/entitlement';
import { useCalculatorForm } from '../calculators/useCalculatorForm';

const MAX_COMPLETED_YEARS = 60;

// The field of the other input mode is hidden, so it is neither validated nor saved.
const selectVisibleInputs = inputs =>
    inputs.inputMode === 'years' ? { ...inputs, serviceStartDate: null } : { ...inputs, completedYears: '' };

const readVisibleFields = (inputs, today) => {
    const isYearsMode = inputs.inputMode === 'years';
    const rules = {
        serviceStartDate: createDateRule({ isRequired: !isYearsMode, today }),
        completedYears: createIntegerRule({ isRequired: isYearsMode, maximum: MAX_COMPLETED_YEARS }),
    };
    return readFields(rules, selectVisibleInputs(inputs));
};

/** The leave calculator's form. `entitlement` is null while the visible field is empty or invalid. */
export const useEntitlementForm = () => {
    const today = useToday();
    const { serviceStartDate } = useSettings();
    const form = useCalculatorForm({
        rules: {},
        defaultInputs: { inputMode: 'startDate', serviceStartDate, completedYears: '', hasDisability: false },
        validate: inputs => readVisibleFields(inputs, today).errors,
    });
    const { values } = readVisibleFields(form.inputs, today);

    return {
        form,
        visibleInputs: selectVisibleInputs(form.inputs),
        entitlement: values && calculateLeaveEntitlement(values, today),
    };
};
