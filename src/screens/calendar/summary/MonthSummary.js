import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/InlineAlert';
import { useSettings } from '../../../context/SettingsContext';
import { hasReligiousHolidayDates } from '../../../domain/holidays';
import { isHealthTitleGroup } from '../../../domain/profile';
import { summarizeRecords } from '../../../hooks/calendar/useShiftMonth';
import { getYear } from '../../../utils/dates';
import { HoursSection } from './HoursSection';
import { PayEstimate } from './PayEstimate';
import { PayProfileSection } from './PayProfileSection';
import { RotatingHoursSection } from './RotatingHoursSection';
import { WorkScheduleQuestion } from './WorkScheduleQuestion';

/** `records` is the data of useMonthRecords. */
export const MonthSummary = memo(({ records }) => {
    const { t } = useTranslation();
    const summary = summarizeRecords(records, useSettings());
    const { month } = records;
    const year = getYear(month);
    const { entryCount, onLeaveEntryCount, titleGroup, hasPayableHours, payable, missingPayReason } = summary;

    const holidayNotice = !hasReligiousHolidayDates(year) && (
        <InlineAlert tone="neutral" message={t('calendar.summary.noReligiousHolidays', { year })} />
    );

    if (entryCount === 0) {
        return holidayNotice;
    }
    return (
        <>
            {missingPayReason === 'workScheduleUnknown' && <WorkScheduleQuestion />}
            <HoursSection summary={summary} />
            {missingPayReason === 'noCoefficients' && (
                <InlineAlert tone="neutral" message={t('calendar.summary.noCoefficients')} />
            )}
            {holidayNotice}
            {hasPayableHours && onLeaveEntryCount > 0 && (
                <InlineAlert
                    icon="beach"
                    message={t('calendar.summary.onLeave', { count: onLeaveEntryCount })}
                />
            )}
            {payable && isHealthTitleGroup(titleGroup) && (
                <PayProfileSection workSchedule={payable.workSchedule} />
            )}
            {payable?.workSchedule === 'rotating' && <RotatingHoursSection payable={payable} />}
            {payable && <PayEstimate month={month} summary={summary} />}
        </>
    );
});
