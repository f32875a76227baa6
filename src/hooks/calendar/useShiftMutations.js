import { useTranslation } from 'react-i18next';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useShowToast } from '../../context/ToastContext';
import { deleteShiftEntries, saveShiftEntries } from '../../database/shiftRepository';
import { saveShiftType } from '../../database/shiftTypeRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

const CALENDAR_SCOPES = [QUERY_SCOPES.CALENDAR];

export const useSaveShiftEntries = () =>
    useDatabaseMutation(CALENDAR_SCOPES, ({ database }, entries) => saveShiftEntries(database, entries));

export const useDeleteShiftEntries = () =>
    useDatabaseMutation(CALENDAR_SCOPES, ({ database }, entries) => deleteShiftEntries(database, entries));

/** Returns a function that deletes stored entries and resolves to whether it succeeded. Its toast offers Undo. */
export const useDeleteEntriesWithUndo = () => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const saveEntries = useSaveShiftEntries();
    const deleteEntries = useDeleteShiftEntries();

    return async entries => {
        const { isSuccess } = await deleteEntries(entries);
        if (isSuccess) {
            showToast({
                message: t('calendar.deleted', { count: entries.length }),
                action: { label: t('actions.undo'), onPress: () => saveEntries(entries) },
            });
        }
        return isSuccess;
    };
};

export const useSaveShiftType = () =>
    useDatabaseMutation(CALENDAR_SCOPES, ({ database }, type) => saveShiftType(database, type));
