import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DeferredConfirmSheet } from '../../../components/DeferredConfirmSheet';
import { useShowToast } from '../../../context/ToastContext';
import { FREE_SALARY_MONTH_COUNT, PREMIUM_FEATURES, getSalaryMonthLimit } from '../../../domain/freeLimits';
import { getLockOutcome } from '../../../domain/salary/salaryHistory';
import { useSaveSalaryMonth } from '../../../hooks/salary/useSalaryMutations';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { formatMonth } from '../../../utils/dateFormat';

/** Saves the form within the free limit, calls onSaved and goes back. */
export const SaveMonthButton = ({ form, otherRecords, onSaved }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showToast = useShowToast();
    const saveSalaryMonth = useSaveSalaryMonth();
    const { isPremium, runWithPremium } = usePremiumGate();
    const [notice, setNotice] = useState(null);

    const saveRecord = async record => {
        const { isSuccess } = await saveSalaryMonth(record);
        if (isSuccess) {
            showToast({ message: t('salary.editor.saved', { month: formatMonth(record.month) }) });
            onSaved();
            navigation.goBack();
        }
    };

    const saveWithinLimit = record => {
        const { isLocked, displacedMonth } = getLockOutcome(
            otherRecords,
            record.month,
            getSalaryMonthLimit(isPremium),
        );
        if (isLocked) {
            return runWithPremium(PREMIUM_FEATURES.SALARY_HISTORY, () => saveRecord(record));
        }
        if (displacedMonth) {
            return setNotice({ record, displacedMonth, isVisible: true });
        }
        return saveRecord(record);
    };

    return (
        <>
            <Button label={t('actions.save')} onPress={() => form.submit(saveWithinLimit)} />
            {notice && (
                <DeferredConfirmSheet
                    isVisible={notice.isVisible}
                    title={t('salary.editor.lockTitle', { month: formatMonth(notice.displacedMonth) })}
                    message={t('salary.editor.lockMessage', { count: FREE_SALARY_MONTH_COUNT })}
                    confirmLabel={t('salary.editor.saveAnyway')}
                    onClose={() => setNotice({ ...notice, isVisible: false })}
                    onConfirmed={() => saveRecord(notice.record)}
                />
            )}
        </>
    );
};
