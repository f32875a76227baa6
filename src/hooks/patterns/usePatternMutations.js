import { useTranslation } from 'react-i18next';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useShowToast } from '../../context/ToastContext';
import { applyPattern, undoPatternRun } from '../../database/patternRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

/** Returns undoRun(runId), which confirms the result with a toast. */
export const useUndoPatternRun = () => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const writeUndo = useDatabaseMutation([QUERY_SCOPES.CALENDAR], ({ database }, runId) =>
        undoPatternRun(database, runId),
    );

    return async runId => {
        const { isSuccess } = await writeUndo(runId);
        if (isSuccess) {
            showToast({ message: t('patterns.undone') });
        }
    };
};

/** Returns a function of (pattern, conflictMode) that resolves to whether it succeeded. Its toast offers Undo. */
export const useApplyPattern = () => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const undoRun = useUndoPatternRun();
    const writeRun = useDatabaseMutation([QUERY_SCOPES.CALENDAR], applyPattern);

    return async (pattern, conflictMode) => {
        const { isSuccess, result } = await writeRun(pattern, conflictMode);
        if (isSuccess) {
            showToast({
                message: t('patterns.applied', { count: result.entryCount }),
                action: { label: t('actions.undo'), onPress: () => undoRun(result.runId) },
            });
        }
        return isSuccess;
    };
};
