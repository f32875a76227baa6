import { InlineAlert } from '../../components/InlineAlert';
import { ListSection } from '../../components/ListSection';
import { OutdatedBanner } from '../../components/pay/OutdatedBanner';
import { PayBreakdown } from '../../components/pay/PayBreakdown';
import { PeriodFootnote } from '../../components/pay/PeriodFootnote';
import { useSettings } from '../../context/SettingsContext';
import { getProfileChanges } from '../../domain/calculators/profileChanges';
import { FIRST_COEFFICIENT_MONTH } from '../../domain/coefficients';
import { sumHours } from '../../domain/pay/arithmetic';
import { useReopenedCalculation } from '../../hooks/calculators/useCalculatorForm';
import { translate } from '../../locales/i18n';
import { formatMonth } from '../../utils/dateFormat';
import { getYear } from '../../utils/dates';
import { formatHours } from '../../utils/numberFormat';
import { CalculatorLayout } from './CalculatorLayout';
import { EmptyBreakdown } from './EmptyBreakdown';
import { SaveToProfileRow } from './SaveToProfileRow';

/**
 * A CalculatorLayout for pay that depends on the dated values of the form's month. `pay` is null for invalid input
 * and before the first period, when the total of `hourFields` shows in place of an amount.
 */
export const PayCalculatorLayout = ({
    type,
    form,
    pay,
    valueGroups,
    hourFields = [],
    resultLabel,
    footnote,
    children,
}) => {
    const { month } = form.inputs;
    const hasRates = month >= FIRST_COEFFICIENT_MONTH;
    const noRatesMessage = hasRates
        ? undefined
        : translate('calculators.noRates', { year: getYear(FIRST_COEFFICIENT_MONTH) });
    const totalHours = form.values ? sumHours(hourFields.map(field => form.values[field])) : 0;
    const hasBreakdown = pay?.earnings.length > 0;
    const profileChanges = getProfileChanges(form.inputs, useSettings());
    const isReopened = Boolean(useReopenedCalculation());

    return (
        <CalculatorLayout
            type={type}
            form={form}
            result={pay && { amountKurus: pay.netKurus }}
            resultLabel={resultLabel ?? translate('calculators.estimatedNet')}
            noResultMessage={noRatesMessage}
            defaultTitle={translate('calculators.defaultTitle', {
                tool: translate(`tools.${type}`),
                month: formatMonth(month),
            })}
        >
            <OutdatedBanner month={month} valueGroups={valueGroups} />
            {!hasRates && (
                <InlineAlert
                    tone="neutral"
                    title={
                        totalHours > 0 &&
                        translate('calculators.totalHours', { hours: formatHours(totalHours) })
                    }
                    message={noRatesMessage}
                />
            )}
            {children}
            {hasBreakdown && <PayBreakdown pay={pay} totalLabel={resultLabel} />}
            {hasRates && !hasBreakdown && (
                <EmptyBreakdown form={form} message={translate(`calculators.${type}.empty`)} />
            )}
            {profileChanges && !isReopened && (
                <ListSection>
                    <SaveToProfileRow
                        changes={profileChanges}
                        title={translate('calculators.saveToProfile')}
                        subtitle={translate('calculators.saveToProfileHint')}
                    />
                </ListSection>
            )}
            <PeriodFootnote month={month} valueGroups={valueGroups} note={footnote} />
        </CalculatorLayout>
    );
};
