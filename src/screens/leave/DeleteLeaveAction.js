import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../components/HeaderAction';
import { useShowToast } from '../../context/ToastContext';
import { useDeleteLeave, useSaveLeave } from '../../hooks/leave/useLeaveMutations';

/** A header button that deletes `leave` and offers Undo. */
export const DeleteLeaveAction = ({ leave, onDeleted }) => {
    const { t } = useTranslation();
    const deleteLeave = useDeleteLeave();
    const saveLeave = useSaveLeave();
    const showToast = useShowToast();

    const restoreLeave = async () => {
        const { isSuccess } = await saveLeave(leave);
        if (isSuccess) {
            showToast({ message: t('leave.editor.restored') });
        }
    };

    const handleDelete = async () => {
        const { isSuccess } = await deleteLeave(leave.id);
        if (isSuccess) {
            showToast({
                message: t('leave.editor.deleted'),
                action: { label: t('actions.undo'), onPress: restoreLeave },
            });
            onDeleted();
        }
    };

    return <HeaderAction icon="trash-can-outline" label={t('leave.editor.delete')} onPress={handleDelete} />;
};
