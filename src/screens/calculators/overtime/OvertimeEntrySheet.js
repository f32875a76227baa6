import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { getNumberInputProps } from '../../../components/form/numberKinds';
import { TextField } from '../../../components/form/TextField';
import { useShowToast } from '../../../context/ToastContext';
import { OVERTIME_ENTRY_RULES, buildOvertimeEntryInputs } from '../../../domain/calculators/overtimeForm';
import { useDeleteOvertimeEntry, useSaveOvertimeEntry } from '../../../hooks/calculators/useOvertime';
import { useForm } from '../../../hooks/useForm';
import { getMonth } from '../../../utils/dates';

/** Edits `entry`, which is new if it has no id. It opens on mount. onSaved receives the month of the saved entry. */
export const OvertimeEntrySheet = memo(({ entry, onSaved }) => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const saveEntry = useSaveOvertimeEntry();
    const deleteEntry = useDeleteOvertimeEntry();
    const form = useForm({ rules: OVERTIME_ENTRY_RULES, initialInputs: buildOvertimeEntryInputs(entry) });
    // 'editing', 'confirmingDiscard', 'discarding' while the confirmation closes, or 'closed'.
    const [step, setStep] = useState('editing');
    const isNew = !entry.id;

    const save = async ({ date, duration, note }) => {
        const { isSuccess } = await saveEntry({ ...entry, date, durationMinutes: duration, note });
        if (isSuccess) {
            setStep('closed');
            showToast({ message: t('calculators.overtime.saved') });
            onSaved(getMonth(date));
        }
    };

    const restore = async () => {
        const { isSuccess } = await saveEntry(entry);
        if (isSuccess) {
            showToast({ message: t('calculators.overtime.restored') });
        }
    };

    const remove = async () => {
        const { isSuccess } = await deleteEntry(entry.id);
        if (isSuccess) {
            setStep('closed');
            showToast({
                message: t('calculators.overtime.deleted'),
                action: { label: t('actions.undo'), onPress: restore },
            });
        }
    };

    const footer = (
        <ButtonRow>
            {!isNew && <Button variant="dangerOutline" label={t('actions.delete')} onPress={remove} />}
            <Button label={t(isNew ? 'actions.add' : 'actions.save')} onPress={() => form.submit(save)} />
        </ButtonRow>
    );

    return (
        <BottomSheet
            isVisible={step !== 'closed'}
            title={t(isNew ? 'calculators.overtime.addEntry' : 'calculators.overtime.editEntry')}
            footer={footer}
            onClose={() => setStep(form.isDirty ? 'confirmingDiscard' : 'closed')}
        >
            <DateTimeField {...form.getFieldProps('date')} label={t('calculators.overtime.date')} />
            <TextField
                {...form.getFieldProps('duration')}
                {...getNumberInputProps('duration')}
                label={t('calculators.overtime.duration')}
                hint={t('calculators.overtime.durationHint')}
            />
            <TextField
                {...form.getFieldProps('note')}
                label={t('calculators.overtime.entryNote')}
                multiline
            />
            <ConfirmSheet
                isVisible={step === 'confirmingDiscard'}
                isDestructive
                title={t('discard.title')}
                message={t('discard.message')}
                confirmLabel={t('discard.confirm')}
                cancelLabel={t('discard.cancel')}
                onConfirm={() => setStep('discarding')}
                onCancel={() => setStep('editing')}
                onClosed={() => step === 'discarding' && setStep('closed')}
            />
        </BottomSheet>
    );
});
