import { FieldFrame } from '../../components/form/FieldFrame';
import { NumberRow } from '../../components/form/NumberRow';
import { EDUCATION_LEVEL_OPTIONS } from '../../components/form/profileOptions';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { TaxBracketControl } from '../../components/form/TaxBracketControl';
import { SchoolDutyNotice } from '../../components/pay/SchoolDutyNotice';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { EXTRA_LESSON_RULES, buildExtraLessonInputs } from '../../domain/calculators/extraLessonForm';
import { getCoefficientSet } from '../../domain/coefficients';
import {
    LESSON_HOUR_FIELDS,
    LESSON_VALUE_GROUPS,
    calculateExtraLessonPay,
    getLessonHourRates,
} from '../../domain/pay/extraLessonPay';
import { getPayProfile } from '../../domain/profile';
import { useCalculatorForm } from '../../hooks/calculators/useCalculatorForm';
import { useCollapsedFields } from '../../hooks/calculators/useCollapsedFields';
import { translate } from '../../locales/i18n';
import { getMonth } from '../../utils/dates';
import { ActionRow } from './ActionRow';
import { formatHourRate } from './calculatorFormat';
import { ContractStaffRow } from './ContractStaffRow';
import { MonthSection } from './MonthSection';
import { PayCalculatorLayout } from './PayCalculatorLayout';

const MAIN_FIELDS = ['dayHours', 'dykHours'];
const COLLAPSED_FIELDS = [
    ...LESSON_HOUR_FIELDS.filter(field => !MAIN_FIELDS.includes(field)),
    'isContractStaff',
];

export const ExtraLessonScreen = () => {
    const form = useCalculatorForm({
        rules: EXTRA_LESSON_RULES,
        defaultInputs: buildExtraLessonInputs(getPayProfile(useSettings()), getMonth(useToday())),
    });
    const { isExpanded, expand } = useCollapsedFields(form, COLLAPSED_FIELDS);
    const { month, educationLevel } = form.inputs;
    const coefficientSet = getCoefficientSet(month);
    const hourRates = coefficientSet && getLessonHourRates(educationLevel, coefficientSet);
    const pay = coefficientSet && form.values && calculateExtraLessonPay(form.values, coefficientSet);

    return (
        <PayCalculatorLayout
            type="extraLesson"
            form={form}
            pay={pay}
            valueGroups={LESSON_VALUE_GROUPS}
            hourFields={LESSON_HOUR_FIELDS}
            footnote={translate('calculators.notes.taxExemption')}
        >
            <MonthSection
                form={form}
                title={translate('calculators.extraLesson.hoursTitle')}
                note={isExpanded && translate('calculators.extraLesson.eveningNote')}
            >
                {(isExpanded ? LESSON_HOUR_FIELDS : MAIN_FIELDS).map(field => (
                    <NumberRow
                        key={field}
                        {...form.getFieldProps(field)}
                        kind="hours"
                        label={translate(`calculators.extraLesson.fields.${field}`)}
                        hint={hourRates && formatHourRate(hourRates[field])}
                    />
                ))}
                {isExpanded ? (
                    <ContractStaffRow form={form} />
                ) : (
                    <ActionRow label={translate('calculators.extraLesson.more')} onPress={expand} />
                )}
            </MonthSection>
            <SchoolDutyNotice month={month} pay={pay} />
            <FieldFrame label={translate('profileFields.educationLevel')}>
                <SegmentedControl
                    {...form.getFieldProps('educationLevel')}
                    label={translate('profileFields.educationLevel')}
                    options={EDUCATION_LEVEL_OPTIONS}
                />
            </FieldFrame>
            <TaxBracketControl {...form.getFieldProps('taxBracket')} month={month} />
        </PayCalculatorLayout>
    );
};
