import { useState } from 'react';
import { NumberRow } from '../../components/form/NumberRow';
import { SwitchRow } from '../../components/form/SwitchRow';
import { getCoefficientSet } from '../../domain/coefficients';
import { INCREASED_HOUR_FIELDS } from '../../domain/pay/dutyPay';
import { isHealthTitleGroup } from '../../domain/profile';
import { useCollapsedFields } from '../../hooks/calculators/useCollapsedFields';
import { translate } from '../../locales/i18n';
import { ActionRow } from './ActionRow';
import { formatHourRate } from './calculatorFormat';
import { ContractStaffRow } from './ContractStaffRow';
import { MonthSection } from './MonthSection';

const HEALTH_FIELDS = [...INCREASED_HOUR_FIELDS, 'isHighRiskUnit', 'isContractStaff'];

export const DutyHoursSection = ({ form }) => {
    const { month, titleGroup } = form.inputs;
    const isHealthGroup = isHealthTitleGroup(titleGroup);
    // Only the calendar supplies school duty hours apart from duty hours.
    const [hasSchoolDuty] = useState(form.inputs.schoolDutyHours !== '');
    const hasMoreFields = isHealthGroup || titleGroup === 'teacher' || hasSchoolDuty;
    const { isExpanded, expand } = useCollapsedFields(
        form,
        isHealthGroup ? HEALTH_FIELDS : ['isContractStaff'],
    );
    const hasHealthFields = isHealthGroup && isExpanded;
    // An invalid field stays after a change of title group, because its error still blocks the result.
    const increasedFields = INCREASED_HOUR_FIELDS.filter(field => hasHealthFields || form.errors[field]);
    const { dutyHourRates, onCallHourRates, schoolDutyWeeklyHours } = getCoefficientSet(month) ?? {};

    const schoolDutyNote =
        titleGroup === 'teacher' &&
        schoolDutyWeeklyHours > 0 &&
        translate('calculators.duty.schoolDutyNote', { weeklyHours: schoolDutyWeeklyHours });

    const formatRate = hourRate => hourRate && formatHourRate(hourRate);
    const renderHoursRow = (field, hint) => (
        <NumberRow
            key={field}
            {...form.getFieldProps(field)}
            kind="hours"
            label={translate(`calculators.duty.fields.${field}`)}
            hint={hint}
        />
    );

    return (
        <MonthSection
            form={form}
            title={translate('calculators.duty.hoursTitle')}
            note={hasHealthFields ? translate('calculators.duty.increaseNote') : schoolDutyNote}
        >
            {renderHoursRow('dutyHours', formatRate(dutyHourRates?.[titleGroup]))}
            {renderHoursRow(
                'onCallHours',
                isHealthGroup
                    ? formatRate(onCallHourRates?.[titleGroup])
                    : translate('calculators.duty.noOnCallPay'),
            )}
            {hasSchoolDuty && renderHoursRow('schoolDutyHours', formatRate(dutyHourRates?.teacher))}
            {increasedFields.map(field =>
                renderHoursRow(field, translate(`calculators.duty.hints.${field}`)),
            )}
            {hasHealthFields && (
                <SwitchRow
                    {...form.getFieldProps('isHighRiskUnit')}
                    label={translate('profileFields.isHighRiskUnit')}
                    hint={translate('profileFields.isHighRiskUnitHint')}
                />
            )}
            {hasMoreFields && isExpanded && <ContractStaffRow form={form} />}
            {hasMoreFields && !isExpanded && (
                <ActionRow
                    label={translate(isHealthGroup ? 'calculators.duty.moreHealth' : 'calculators.duty.more')}
                    onPress={expand}
                />
            )}
        </MonthSection>
    );
};
