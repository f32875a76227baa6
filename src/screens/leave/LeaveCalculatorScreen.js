import { AmountGroup } from '../../components/AmountGroup';
import { DateTimeField } from '../../components/form/DateTimeField';
import { getNumberInputProps } from '../../components/form/numberKinds';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { ListSection } from '../../components/ListSection';
import { SourcesFootnote } from '../../components/pay/SourcesFootnote';
import { useSettings } from '../../context/SettingsContext';
import { useEntitlementForm } from '../../hooks/leave/useEntitlementForm';
import { translate } from '../../locales/i18n';
import { formatDate } from '../../utils/dateFormat';
import { CalculatorLayout } from '../calculators/CalculatorLayout';
import { SaveToProfileRow } from '../calculators/SaveToProfileRow';
import { EntitlementBreakdown, describeEntitlementStart } from './EntitlementBreakdown';
import { LeavePlanner } from './LeavePlanner';
import { TeacherNote } from './TeacherNote';

const INPUT_MODE_OPTIONS = ['startDate', 'years'].map(value => ({
    value,
    label: translate(`leave.calculator.inputModes.${value}`),
}));

const describeProfileDate = profileDate =>
    profileDate
        ? translate('leave.calculator.replaceInProfileHint', { date: formatDate(profileDate) })
        : translate('leave.calculator.saveToProfileHint');

export const LeaveCalculatorScreen = () => {
    const settings = useSettings();
    const { form, visibleInputs, entitlement } = useEntitlementForm();
    const { inputMode, serviceStartDate } = visibleInputs;
    const canSaveServiceStart =
        Boolean(entitlement && serviceStartDate) && serviceStartDate !== settings.serviceStartDate;

    return (
        <CalculatorLayout
            type="leave"
            form={form}
            inputs={visibleInputs}
            result={entitlement && { dayCount: entitlement.totalDayCount }}
            resultLabel={
                entitlement?.isFirstYear
                    ? describeEntitlementStart(entitlement)
                    : translate('leave.entitlement.title')
            }
        >
            {settings.profession === 'teacher' && <TeacherNote />}
            <ListSection title={translate('leave.calculator.serviceLength')}>
                <AmountGroup>
                    <SegmentedControl
                        {...form.getFieldProps('inputMode')}
                        label={translate('leave.calculator.serviceLength')}
                        options={INPUT_MODE_OPTIONS}
                    />
                    {inputMode === 'startDate' ? (
                        <DateTimeField
                            {...form.getFieldProps('serviceStartDate')}
                            label={translate('profileFields.serviceStartDate')}
                        />
                    ) : (
                        <TextField
                            {...getNumberInputProps('integer')}
                            {...form.getFieldProps('completedYears')}
                            label={translate('leave.calculator.completedYears')}
                            unit={translate('units.year')}
                        />
                    )}
                </AmountGroup>
                {canSaveServiceStart && (
                    <SaveToProfileRow
                        changes={{ serviceStartDate }}
                        title={translate('leave.calculator.saveToProfile')}
                        subtitle={describeProfileDate(settings.serviceStartDate)}
                    />
                )}
                <SwitchRow
                    {...form.getFieldProps('hasDisability')}
                    label={translate('leave.calculator.disability')}
                    hint={translate('leave.calculator.disabilityHint')}
                />
                {entitlement && <EntitlementBreakdown entitlement={entitlement} />}
            </ListSection>
            <LeavePlanner />
            <SourcesFootnote
                basis={translate('leave.calculator.footnote')}
                valueGroup="leave"
                note={translate('leave.calculator.note')}
            />
        </CalculatorLayout>
    );
};
