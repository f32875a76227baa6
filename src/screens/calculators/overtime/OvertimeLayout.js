import { NumberRow } from '../../../components/form/NumberRow';
import { ListSection } from '../../../components/ListSection';
import { OutdatedBanner } from '../../../components/pay/OutdatedBanner';
import { PeriodFootnote } from '../../../components/pay/PeriodFootnote';
import { buildOvertimeSnapshot } from '../../../domain/calculators/overtimeForm';
import { getCoefficientSet } from '../../../domain/coefficients';
import { toKurus } from '../../../domain/pay/arithmetic';
import { calculateOvertimePay, summarizeOvertime } from '../../../domain/pay/overtime';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { translate } from '../../../locales/i18n';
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
            resultLabel={translate('calculators.overtime.result')}
            noResultMessage={translate('calculators.overtime.noResult')}
            defaultTitle={translate('calculators.defaultTitle', {
                tool: translate('tools.overtime'),
                month: formatMonth(month),
            })}
        >
            {notice}
            {isPresetInUse && <OutdatedBanner month={month} valueGroups={VALUE_GROUPS} />}
            <ListSection note={rateNote}>
                {monthRow}
                <NumberRow {...rateProps} kind="money" label={translate('calculators.overtime.hourlyRate')} />
                {coefficientSet && !isPresetInUse && (
                    <ActionRow
                        icon="bank-outline"
                        label={translate('calculators.overtime.usePreset', {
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
                    message={translate(
                        form.values ? 'calculators.overtime.emptyWithRate' : 'calculators.overtime.empty',
                    )}
                />
            )}
            <PeriodFootnote
                month={month}
                valueGroups={VALUE_GROUPS}
                note={translate('calculators.overtime.note')}
            />
        </CalculatorLayout>
    );
};
