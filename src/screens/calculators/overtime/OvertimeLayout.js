import { useTranslation } from 'react-i18next';
import { NumberRow } from '../../../components/form/NumberRow';
import { ListSection } from '../../../components/ListSection';
import { OutdatedBanner } from '../../../components/pay/OutdatedBanner';
import { PeriodFootnote } from '../../../components/pay/PeriodFootnote';
import { buildOvertimeSnapshot } from '../../../domain/calculators/overtimeForm';
import { getCoefficientSet } from '../../../domain/coefficients';
import { toKurus } from '../../../domain/pay/arithmetic';
import { calculateOvertimePay, summarizeOvertime } from '../../../domain/pay/overtime';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { formatMonth } from '../../../utils/dateFormat';
import { getYear } from '../../../utils/dates';
import { formatMoney, formatMoneyInput } from '../../../utils/numberFormat';
import { ActionRow } from '../ActionRow';
import { CalculatorLayout } from '../CalculatorLayout';
import { EmptyBreakdown } from '../EmptyBreakdown';
import { OvertimeBreakdown } from './OvertimeBreakdown';

const VALUE_GROUPS = ['budget'];

/** The rate, the breakdown and the result of a month's overtime. `monthRow` precedes the rate; `children` follow it. */
export const OvertimeLayout = ({ form, rateProps, rateNote, month, entries, monthRow, notice, children }) => {
    const { t } = useTranslation();
    const coefficientSet = getCoefficientSet(month);
    const presetKurus = coefficientSet && toKurus(coefficientSet.dutyHourRates.generalOvertime);
    const hourlyRateKurus = form.values?.hourlyRate;
    const isPresetInUse = hourlyRateKurus === presetKurus;
    const applyPreset = useStableCallback(() => rateProps.onChange(formatMoneyInput(presetKurus)));
    const summary = summarizeOvertime(entries);
    const amountKurus = form.values && calculateOvertimePay({ ...summary, hourlyRateKurus });

    return (
        <CalculatorLayout
            type="overtime"
            form={form}
            inputs={buildOvertimeSnapshot({ month, entries }, form.inputs.hourlyRate)}
            result={form.values && { amountKurus }}
            resultLabel={t('calculators.overtime.result')}
            noResultMessage={t('calculators.overtime.noResult')}
            defaultTitle={t('calculators.defaultTitle', {
                tool: t('tools.overtime'),
                month: formatMonth(month),
            })}
        >
            {notice}
            {isPresetInUse && <OutdatedBanner month={month} valueGroups={VALUE_GROUPS} />}
            <ListSection note={rateNote}>
                {monthRow}
                <NumberRow {...rateProps} kind="money" label={t('calculators.overtime.hourlyRate')} />
                {coefficientSet && !isPresetInUse && (
                    <ActionRow
                        icon="bank-outline"
                        label={t('calculators.overtime.usePreset', {
                            year: getYear(coefficientSet.periods.budget.periodStart),
                            rate: formatMoney(presetKurus),
                        })}
                        onPress={applyPreset}
                    />
                )}
            </ListSection>
            {children}
            {entries.length > 0 ? (
                <OvertimeBreakdown summary={summary} amountKurus={amountKurus} />
            ) : (
                <EmptyBreakdown
                    form={form}
                    message={t(
                        form.values ? 'calculators.overtime.emptyWithRate' : 'calculators.overtime.empty',
                    )}
                />
            )}
            <PeriodFootnote month={month} valueGroups={VALUE_GROUPS} note={t('calculators.overtime.note')} />
        </CalculatorLayout>
    );
};
