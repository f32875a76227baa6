import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { getNumberInputProps } from '../../components/form/numberKinds';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { ListSection } from '../../components/ListSection';
import { SourcesFootnote } from '../../components/pay/SourcesFootnote';
import { Section } from '../../components/Section';
import { useSettings } from '../../context/SettingsContext';
import { useEntitlementForm } from '../../hooks/leave/useEntitlementForm';
import { translate } from '../../locales/i18n';
import { CalculatorLayout } from '../calculators/CalculatorLayout';
import { EntitlementBreakdown, describeEntitlementStart } from './EntitlementBreakdown';
import { LeavePlanner } from './LeavePlanner';
import { SaveServiceStartRow } from './SaveServiceStartRow';
import { TeacherNote } from './TeacherNote';

const INPUT_MODE_OPTIONS = ['startDate', 'years'].map(value => ({
    value,
    label: translate(`leave.calculator.inputModes.${value}`),
}));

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
            <Section>
                <Card isPadded>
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
                </Card>
                <ListSection>
                    {canSaveServiceStart && <SaveServiceStartRow serviceStartDate={serviceStartDate} />}
                    <SwitchRow
                        {...form.getFieldProps('hasDisability')}
                        label={t('leave.calculator.disability')}
                        hint={t('leave.calculator.disabilityHint')}
                    />
                </ListSection>
                {entitlement && <EntitlementBreakdown entitlement={entitlement} />}
            </Section>
            <LeavePlanner />
            <SourcesFootnote
                basis={t('leave.calculator.footnote')}
                valueGroup="leave"
                note={t('leave.calculator.note')}
            />
        </CalculatorLayout>
    );
};
