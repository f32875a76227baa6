import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { PREMIUM_FEATURES, getSavedCalculationLimit } from '../../domain/freeLimits';
import { translate } from '../../locales/i18n';
import { useDeferredAction } from '../useDeferredAction';
import { usePremiumGate } from '../usePremiumGate';
import { useReopenedCalculation } from './useCalculatorForm';
import { useSavedCalculationCount, useStoreSavedCalculation } from './useSavedCalculations';

/**
 * The steps of saving a calculator's `inputs` and `result`: the free limit, the title sheet and the write.
 * `storedCalculation` is the { id, title } that the screen was reopened with or last saved, which Save updates.
 * A title that the user left at its default follows `defaultTitle`, so it never names a stale month or rate.
 */
export const useSaveCalculation = ({ type, inputs, result, defaultTitle, onSaved }) => {
    const { clock, createId } = useServices();
    const showToast = useShowToast();
    const { isPremium, runWithPremium } = usePremiumGate();
    const savedCount = useSavedCalculationCount().data;
    const storeCalculation = useStoreSavedCalculation();
    const reopenedCalculation = useReopenedCalculation();
    const [storedCalculation, setStoredCalculation] = useState(
        reopenedCalculation && {
            ...reopenedCalculation,
            hasDefaultTitle: reopenedCalculation.title === defaultTitle,
        },
    );
    const [sheet, setSheet] = useState({ isVisible: false, title: '' });
    const { deferAction, runDeferredAction } = useDeferredAction();
    const limit = getSavedCalculationLimit(isPremium);

    const openSheet = title => setSheet({ isVisible: true, title });
    const openSheetWithPremium = title =>
        runWithPremium(PREMIUM_FEATURES.SAVED_CALCULATIONS, () => openSheet(title));

    const requestSave = () => {
        if (storedCalculation) {
            openSheet(storedCalculation.hasDefaultTitle ? defaultTitle : storedCalculation.title);
        } else if (savedCount >= limit) {
            openSheetWithPremium(defaultTitle);
        } else {
            openSheet(defaultTitle);
        }
    };

    const save = async ({ title, isNew }) => {
        const row = {
            id: isNew ? createId() : storedCalculation.id,
            type,
            title,
            inputsJson: JSON.stringify(inputs),
            resultJson: JSON.stringify(result),
            createdAt: clock.now().toISOString(),
        };
        const { isSuccess, result: isStored } = await storeCalculation(row, limit);
        if (!isSuccess) {
            return;
        }
        setSheet({ isVisible: false, title });
        if (isStored) {
            setStoredCalculation({ id: row.id, title, hasDefaultTitle: title === defaultTitle });
            showToast({
                message: translate(isNew ? 'savedCalculations.saved' : 'savedCalculations.updated'),
            });
            onSaved();
        } else {
            deferAction(() => openSheetWithPremium(title));
        }
    };

    return {
        requestSave,
        sheetProps: {
            isVisible: sheet.isVisible,
            initialTitle: sheet.title,
            storedTitle: storedCalculation?.title,
            onSave: save,
            onClose: () => setSheet({ ...sheet, isVisible: false }),
            onClosed: runDeferredAction,
        },
    };
};
