import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeferredConfirmSheet } from '../../components/DeferredConfirmSheet';
import { useShowToast } from '../../context/ToastContext';
import { useDeleteSalaryMonth } from '../../hooks/salary/useSalaryMutations';
import { formatMonth } from '../../utils/dateFormat';

/** Asks, deletes the month, calls onDeleted and returns to the tabs. */
export const DeleteMonthButton = memo(({ salaryMonth, onDeleted }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const deleteSalaryMonth = useDeleteSalaryMonth();
    const showToast = useShowToast();
    const [isAsking, setIsAsking] = useState(false);
    const month = formatMonth(salaryMonth.month);

    const deleteMonth = async () => {
        const { isSuccess } = await deleteSalaryMonth(salaryMonth.id);
        if (isSuccess) {
            showToast({ message: t('salary.delete.done', { month }) });
            onDeleted?.();
            navigation.popToTop();
        }
    };

    return (
        <>
            <Button
                variant="dangerOutline"
                icon="trash-can-outline"
                label={t('salary.delete.action')}
                onPress={() => setIsAsking(true)}
            />
            <DeferredConfirmSheet
                isVisible={isAsking}
                isDestructive
                title={t('salary.delete.title', { month })}
                message={t('salary.delete.message')}
                confirmLabel={t('actions.delete')}
                onClose={() => setIsAsking(false)}
                onConfirmed={deleteMonth}
            />
        </>
    );
});
