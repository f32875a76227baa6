import { useTranslation } from 'react-i18next';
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
    const { t } = useTranslation();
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
                    : t('leave.entitlement.title')
            }
        >
            {settings.profession === 'teacher' && <TeacherNote />}
            <ListSection title={t('leave.calculator.serviceLength')}>
                <AmountGroup>
                    <SegmentedControl
                        {...form.getFieldProps('inputMode')}
                        label={t('leave.calculator.serviceLength')}
                        options={INPUT_MODE_OPTIONS}
                    />
                    {inputMode === 'startDate' ? (
                        <DateTimeField
                            {...form.getFieldProps('serviceStartDate')}
                            label={t('profileFields.serviceStartDate')}
                        />
                    ) : (
                        <TextField
                            {...getNumberInputProps('integer')}
                            {...form.getFieldProps('completedYears')}
                            label={t('leave.calculator.completedYears')}
                            unit={t('units.year')}
                        />
                    )}
                </AmountGroup>
                {canSaveServiceStart && (
                    <SaveToProfileRow
                        changes={{ serviceStartDate }}
                        title={t('leave.calculator.saveToProfile')}
                        subtitle={describeProfileDate(settings.serviceStartDate)}
                    />
                )}
                <SwitchRow
                    {...form.getFieldProps('hasDisability')}
                    label={t('leave.calculator.disability')}
                    hint={t('leave.calculator.disabilityHint')}
                />
                {entitlement && <EntitlementBreakdown entitlement={entitlement} />}
            </ListSection>
            <LeavePlanner />
            <SourcesFootnote
                basis={t('leave.calculator.footnote')}
                valueGroup="leave"
                note={t('leave.calculator.note')}
            />
        </CalculatorLayout>
    );
};
