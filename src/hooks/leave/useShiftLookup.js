import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { listShiftEntries } from '../../database/shiftRepository';
import { listShiftTypes } from '../../database/shiftTypeRepository';

/**
 * Returns an async function that lists the shift entries in a leave's range, each with its `type`. It precedes a
 * save, so a failure is shown as a failed save and resolves to null.
 */
export const useShiftLookup = () => {
    const { t } = useTranslation();
    const { database } = useServices();
    const showToast = useShowToast();

    return async ({ startDate, endDate }) => {
        try {
            const entries = await listShiftEntries(database, startDate, endDate);
            const types = await listShiftTypes(database);
            return entries.map(entry => ({ ...entry, type: types.find(type => type.id === entry.typeId) }));
        } catch {
            showToast({ message: t('states.saveFailed'), tone: 'danger' });
            return null;
        }
    };
};
