import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { PREMIUM_FEATURES, getSavedCalculationLimit } from '../../domain/freeLimits';
import { usePremiumGate } from '../usePremiumGate';
import { useDeleteSavedCalculation, useStoreSavedCalculation } from './useSavedCalculations';

/** Returns a function that deletes one of `rowCount` saved calculations, offers Undo and resolves to its success. */
export const useDeleteCalculationWithUndo = rowCount => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const { isPremium, runWithPremium } = usePremiumGate();
    const deleteCalculation = useDeleteSavedCalculation();
    const storeCalculation = useStoreSavedCalculation();

    const restore = async (row, maxRowCount) => {
        const { isSuccess, result: isStored } = await storeCalculation(row, maxRowCount);
        if (isStored) {
            showToast({ message: t('savedCalculations.restored') });
        } else if (isSuccess) {
            runWithPremium(PREMIUM_FEATURES.SAVED_CALCULATIONS, () => restore(row, Infinity));
        }
    };

    return async row => {
        const { isSuccess } = await deleteCalculation(row.id);
        if (isSuccess) {
            // Rows kept from an expired subscription may exceed the limit; Undo may return to that count.
            const maxRowCount = Math.max(getSavedCalculationLimit(isPremium), rowCount);
            showToast({
                message: t('savedCalculations.deleted'),
                action: { label: t('actions.undo'), onPress: () => restore(row, maxRowCount) },
            });
        }
        return isSuccess;
    };
};
