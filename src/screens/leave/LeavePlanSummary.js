import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../components/AmountGroup';
import { AmountLine } from '../../components/AmountLine';
import { InlineAlert } from '../../components/InlineAlert';
import { ListSection } from '../../components/ListSection';
import { MetricPanel } from '../../components/MetricPanel';
import { formatDate, formatDayWithWeekday, formatWeekday } from '../../utils/dateFormat';
import { formatDayCount } from './formatDayCount';

/** Shows the days that a planned leave charges, its return date and any warnings. */
export const LeavePlanSummary = ({ plan, onChangeEndDate }) => {
    const { t } = useTranslation();
    const { chargedDayCount, holidayDayCount, returnDate, shorterRange, yearCharges, excessDayCount } = plan;

    return (
        <>
            <MetricPanel
                metrics={[
                    { label: t('leave.plan.chargedDays'), value: formatDayCount(chargedDayCount) },
                    {
                        label: t('leave.plan.returnDate', { weekday: formatWeekday(returnDate) }),
                        value: formatDate(returnDate),
                    },
                ]}
            />
            {excessDayCount > 0 && (
                <InlineAlert
                    icon="alert-outline"
                    title={t('leave.plan.excessTitle', { count: excessDayCount })}
                    message={t('leave.plan.excessMessage')}
                />
            )}
            {plan.yearsWithoutHolidayDates.map(year => (
                <InlineAlert key={year} message={t('leave.plan.missingHolidays', { year })} />
            ))}
            {shorterRange && (
                <InlineAlert
                    tone="accent"
                    icon="lightbulb-outline"
                    title={t('leave.plan.shorterTitle', { count: shorterRange.savedDayCount })}
                    message={t('leave.plan.shorterMessage', {
                        date: formatDayWithWeekday(shorterRange.endDate),
                    })}
                    onPress={() => onChangeEndDate(shorterRange.endDate)}
                />
            )}
            <ListSection
                title={t('leave.breakdown')}
                note={t(yearCharges.length > 0 ? 'leave.plan.note' : 'leave.plan.noBalanceNote')}
            >
                <AmountGroup>
                    <AmountLine
                        label={t('leave.plan.calendarDays')}
                        value={formatDayCount(plan.calendarDayCount)}
                    />
                    <AmountLine
                        label={t('leave.plan.holidays')}
                        value={
                            holidayDayCount > 0
                                ? formatDayCount(-holidayDayCount)
                                : t('leave.plan.noHolidays')
                        }
                    />
                </AmountGroup>
                {yearCharges.length > 0 && (
                    <AmountGroup>
                        {yearCharges.map(({ year, dayCount }) => (
                            <AmountLine
                                key={year}
                                emphasis="strong"
                                label={t('leave.plan.yearCharge', { year })}
                                value={formatDayCount(dayCount)}
                            />
                        ))}
                    </AmountGroup>
                )}
            </ListSection>
        </>
    );
};
