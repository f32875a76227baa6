import { Keyboard } from 'react-native';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useShowToast } from '../../context/ToastContext';
import { useReopenedCalculation } from '../../hooks/calculators/useCalculatorForm';
import { useSaveCalculation } from '../../hooks/calculators/useSaveCalculation';
import { useStableCallback } from '../../hooks/useStableCallback';
import { translate } from '../../locales/i18n';
import { formatResult } from './calculatorFormat';
import { ResultBar } from './ResultBar';
import { SaveCalculationSheet } from './SaveCalculationSheet';

/**
 * The frame of a calculator: its fields and breakdown, with the live result and Save in the bottom bar.
 *
 * `form` comes from useCalculatorForm. `result` is { amountKurus } or { dayCount }, or null while there is none;
 * Save then shows the field errors, or `noResultMessage` if the fields are valid, as it does for a zero amount.
 * `inputs` is what Save stores, in the format of domain/savedCalculations.js.
 */
export const CalculatorLayout = ({
    type,
    form,
    inputs = form.inputs,
    result,
    resultLabel,
    noResultMessage,
    defaultTitle,
    children,
}) => {
    const showToast = useShowToast();
    const isReopened = Boolean(useReopenedCalculation());
    const canSave = Boolean(result) && result.amountKurus !== 0;
    const value = result ? formatResult(result) : undefined;
    const { requestSave, sheetProps } = useSaveCalculation({
        type,
        inputs,
        result,
        defaultTitle: defaultTitle ?? translate(`tools.${type}`),
        onSaved: () => form.resetInputs(form.inputs),
    });

    const handleSave = useStableCallback(() => {
        Keyboard.dismiss();
        form.submit(() =>
            canSave
                ? requestSave()
                : showToast({
                      message: noResultMessage ?? translate('calculators.noResult'),
                      tone: 'neutral',
                  }),
        );
    });

    return (
        <>
            <ScreenLayout footer={<ResultBar label={resultLabel} value={value} onSave={handleSave} />}>
                {children}
            </ScreenLayout>
            <SaveCalculationSheet subtitle={value && `${resultLabel}: ${value}`} {...sheetProps} />
            {isReopened && <DiscardGuard isDirty={form.isDirty} />}
        </>
    );
};
