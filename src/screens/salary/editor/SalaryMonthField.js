import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { PickerField } from '../../../components/form/PickerField';
import { InlineAlert } from '../../../components/InlineAlert';
import { MonthPickerSheet } from '../../../components/MonthPickerSheet';
import { useShowToast } from '../../../context/ToastContext';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { formatMonth } from '../../../utils/dateFormat';

/**
 * Chooses the record's month. Choosing the month of one of otherRecords opens that record, after asking if the
 * form has edits. storedMonth is the month under which the record is stored, if it is.
 */
export const SalaryMonthField = memo(({ month, storedMonth, otherRecords, hasEdits, onChange }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showToast = useShowToast();
    const [openSheet, setOpenSheet] = useState(null);
    const [chosenRecord, setChosenRecord] = useState(null);
    const { deferAction, runDeferredAction } = useDeferredAction();

    // Opening another record unmounts the sheets, so it waits until they have closed.
    const openRecord = record => {
        setOpenSheet(null);
        deferAction(() => {
            navigation.setParams({ monthId: record.id });
            showToast({
                message: t('salary.editor.existingTitle', { month: formatMonth(record.month) }),
                tone: 'neutral',
            });
        });
    };

    const selectMonth = selectedMonth => {
        const record = otherRecords.find(candidate => candidate.month === selectedMonth);
        if (!record) {
            onChange(selectedMonth);
        } else if (hasEdits) {
            setChosenRecord(record);
            setOpenSheet('confirm');
        } else {
            openRecord(record);
        }
    };

    return (
        <>
            <PickerField
                label={t('salary.editor.month')}
                text={formatMonth(month)}
                icon="calendar-blank-outline"
                onPress={() => setOpenSheet('picker')}
            />
            {Boolean(storedMonth) && storedMonth !== month && (
                <InlineAlert
                    message={t('salary.editor.moveNotice', {
                        storedMonth: formatMonth(storedMonth),
                        month: formatMonth(month),
                    })}
                />
            )}
            <MonthPickerSheet
                isVisible={openSheet === 'picker'}
                month={month}
                onSelect={selectMonth}
                onClose={() => setOpenSheet(null)}
                onClosed={runDeferredAction}
            />
            {chosenRecord && (
                <ConfirmSheet
                    isVisible={openSheet === 'confirm'}
                    title={t('salary.editor.existingTitle', { month: formatMonth(chosenRecord.month) })}
                    message={t('salary.editor.existingMessage')}
                    confirmLabel={t('salary.editor.openExisting')}
                    cancelLabel={t('discard.cancel')}
                    onConfirm={() => openRecord(chosenRecord)}
                    onCancel={() => setOpenSheet(null)}
                    onClosed={runDeferredAction}
                />
            )}
        </>
    );
});
