import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/InlineAlert';
import { hasReligiousHolidayDates } from '../../../domain/holidays';
import { getYear } from '../../../utils/dates';
import { HoursSection } from './HoursSection';
import { PayEstimate } from './PayEstimate';
import { RotatingHoursSection } from './RotatingHoursSection';
import { WorkScheduleQuestion } from './WorkScheduleQuestion';

/** `summary` is the result of summarizeMonth. */
export const MonthSummary = memo(({ month, summary }) => {
    const { t } = useTranslation();
    const year = getYear(month);
    const { entryCount, payable, missingPayReason } = summary;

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
            {payable?.workSchedule === 'rotating' && <RotatingHoursSection payable={payable} />}
            {payable && <PayEstimate month={month} summary={summary} />}
        </>
    );
});
