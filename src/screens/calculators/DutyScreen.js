import { TITLE_GROUP_OPTIONS } from '../../components/form/profileOptions';
import { SelectField } from '../../components/form/SelectField';
import { TaxBracketControl } from '../../components/form/TaxBracketControl';
import { InlineAlert } from '../../components/InlineAlert';
import { SchoolDutyNotice } from '../../components/pay/SchoolDutyNotice';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { DUTY_RULES, buildDutyInputs, validateDuty } from '../../domain/calculators/dutyForm';
import { getCoefficientSet } from '../../domain/coefficients';
import {
    TOTAL_HOUR_FIELDS,
    calculateDutyPay,
    isReferenceValue,
    listDutyValueGroups,
} from '../../domain/pay/dutyPay';
import { getPayProfile, isHealthTitleGroup } from '../../domain/profile';
import { useCalculatorForm } from '../../hooks/calculators/useCalculatorForm';
import { translate } from '../../locales/i18n';
import { getMonth } from '../../utils/dates';
import { DutyHoursSection } from './DutyHoursSection';
import { PayCalculatorLayout } from './PayCalculatorLayout';

/** The optional route params { month, hours } fill the form, as the calendar's summary does. */
export const DutyScreen = ({ route }) => {
    const today = useToday();
    const form = useCalculatorForm({
        rules: DUTY_RULES,
        validate: validateDuty,
        defaultInputs: buildDutyInputs(
            getPayProfile(useSettings()),
            route.params?.month ?? getMonth(today),
            route.params?.hours,
        ),
    });
    const { month, titleGroup, schoolDutyHours } = form.inputs;
    const coefficientSet = getCoefficientSet(month);
    const pay = coefficientSet && form.values && calculateDutyPay(form.values, coefficientSet);
    const hasIncomeTax = !isHealthTitleGroup(titleGroup) || schoolDutyHours !== '';

    return (
        <PayCalculatorLayout
            type="duty"
            form={form}
            pay={pay}
            valueGroups={listDutyValueGroups(form.values ?? { titleGroup })}
            hourFields={TOTAL_HOUR_FIELDS}
            resultLabel={isReferenceValue(titleGroup) ? translate('calculators.referenceValue') : undefined}
            footnote={translate(
                hasIncomeTax ? 'calculators.notes.taxExemption' : 'calculators.notes.healthDuty',
            )}
        >
            <SelectField
                {...form.getFieldProps('titleGroup')}
                label={translate('profileFields.titleGroup')}
                options={TITLE_GROUP_OPTIONS}
            />
            <DutyHoursSection form={form} />
            <SchoolDutyNotice month={month} pay={pay} />
            {isReferenceValue(titleGroup) && (
                <InlineAlert tone="neutral" message={translate('calculators.notes.police')} />
            )}
            {hasIncomeTax && <TaxBracketControl {...form.getFieldProps('taxBracket')} month={month} />}
        </PayCalculatorLayout>
    );
};
