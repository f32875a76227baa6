import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { listShiftEntries } from '../../database/shiftRepository';
import { listShiftTypes } from '../../database/shiftTypeRepository';
import { attachShiftTypes } from '../../domain/shifts/shiftTypes';

/**
 * Returns an async function that lists the shift entries in a date range, each with its `type`. It precedes a
 * save, so a failure is shown as a failed save and resolves to null.
 */
export const useShiftLookup = () => {
    const { t } = useTranslation();
    const { database } = useServices();
    const showToast = useShowToast();

    return async ({ startDate, endDate }) => {
        try {
            const entries = await listShiftEntries(database, startDate, endDate);
            return attachShiftTypes(entries, await listShiftTypes(database));
        } catch {
            showToast({ message: t('states.saveFailed'), tone: 'danger' });
            return null;
        }
    };
};
