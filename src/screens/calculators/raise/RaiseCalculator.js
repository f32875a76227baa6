import { useCallback, useState } from 'react';
import { NumberRow } from '../../../components/form/NumberRow';
import { ListSection } from '../../../components/ListSection';
import { SourcesFootnote } from '../../../components/pay/SourcesFootnote';
import { useToday } from '../../../context/TodayContext';
import { RAISE_RULES, buildRaiseInputs } from '../../../domain/calculators/raiseForm';
import { parsePercentInput } from '../../../domain/numberInput';
import { AGREED_RAISES, calculateRaise, findPreviousAgreedRaise } from '../../../domain/pay/raise';
import { useCalculatorForm } from '../../../hooks/calculators/useCalculatorForm';
import { translate } from '../../../locales/i18n';
import { formatMonth } from '../../../utils/dateFormat';
import { getMonth, getYear } from '../../../utils/dates';
import { formatPercent } from '../../../utils/numberFormat';
import { ActionRow } from '../ActionRow';
import { CalculatorLayout } from '../CalculatorLayout';
import { EmptyBreakdown } from '../EmptyBreakdown';
import { InflationSheet } from './InflationSheet';
import { RaiseBreakdown } from './RaiseBreakdown';
import { RaisePresets } from './RaisePresets';

const PRESETS = AGREED_RAISES.slice(-4);
const PRESET_YEARS = { firstYear: getYear(PRESETS[0].month), lastYear: getYear(PRESETS.at(-1).month) };

export const RaiseCalculator = ({ latestSalary }) => {
    const today = useToday();
    const defaultInputs = buildRaiseInputs(latestSalary?.netKurus);
    const form = useCalculatorForm({ rules: RAISE_RULES, defaultInputs });
    const [isInflationSheetVisible, setIsInflationSheetVisible] = useState(false);
    const openInflationSheet = useCallback(() => setIsInflationSheetVisible(true), []);
    const input = form.values && { ...form.values, currentNetKurus: form.values.currentNet };
    const raise = input && calculateRaise(input);
    const selectedPreset = PRESETS.find(
        ({ percent }) => percent === parsePercentInput(form.inputs.raisePercent),
    );
    const isPrefilled =
        defaultInputs.currentNet !== '' && form.inputs.currentNet === defaultInputs.currentNet;

    const getRowProps = field => ({
        ...form.getFieldProps(field),
        label: translate(`calculators.raise.${field}`),
    });

    return (
        <CalculatorLayout
            type="raise"
            form={form}
            result={raise && { amountKurus: raise.newNetKurus }}
            resultLabel={translate('calculators.raise.result')}
            defaultTitle={
                raise &&
                translate('calculators.raise.defaultTitle', { percent: formatPercent(raise.combinedPercent) })
            }
        >
            <ListSection title={translate('calculators.raise.inputsTitle')}>
                <NumberRow
                    {...getRowProps('currentNet')}
                    kind="money"
                    hint={
                        isPrefilled &&
                        translate('calculators.raise.fromSalary', { month: formatMonth(latestSalary.month) })
                    }
                />
                <NumberRow {...getRowProps('raisePercent')} kind="percent" />
                <NumberRow
                    {...getRowProps('inflationPercent')}
                    kind="percent"
                    hint={translate('calculators.raise.inflationHint')}
                />
                <ActionRow
                    icon="calculator-variant-outline"
                    label={translate('calculators.raise.cpi.open')}
                    onPress={openInflationSheet}
                />
            </ListSection>
            <RaisePresets
                presets={PRESETS}
                selectedPreset={selectedPreset}
                onSelect={form.getFieldProps('raisePercent').onChange}
            />
            {raise ? (
                <RaiseBreakdown input={input} raise={raise} />
            ) : (
                <EmptyBreakdown form={form} message={translate('calculators.raise.empty')} />
            )}
            <SourcesFootnote
                basis={translate('calculators.raise.basis', PRESET_YEARS)}
                valueGroup="raises"
                note={translate('calculators.raise.note')}
            />
            <InflationSheet
                isVisible={isInflationSheetVisible}
                previousRaise={findPreviousAgreedRaise(selectedPreset?.month ?? getMonth(today))}
                onApply={form.getFieldProps('inflationPercent').onChange}
                onClose={() => setIsInflationSheetVisible(false)}
            />
        </CalculatorLayout>
    );
};
