import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { DateTimeField } from '../../components/form/DateTimeField';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { useShowToast } from '../../context/ToastContext';
import { buildLeavePetitionValues } from '../../domain/leave/leavePetition';
import { MAX_LEAVE_DAY_COUNT } from '../../domain/leave/leaveRange';
import { useShiftLookup } from '../../hooks/calendar/useShiftLookup';
import { useLeaveForm } from '../../hooks/leave/useLeaveForm';
import { useSaveLeave } from '../../hooks/leave/useLeaveMutations';
import { useOpenPetition } from '../../hooks/petitions/useOpenPetition';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useHeaderTitle } from '../../hooks/useHeaderTitle';
import { DeleteLeaveAction } from './DeleteLeaveAction';
import { LeavePlanSummary } from './LeavePlanSummary';
import { RemainingDaysLine } from './RemainingDaysLine';
import { ShiftConflictSheet } from './ShiftConflictSheet';

export const LeaveForm = ({ records, leaveId, startDate }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { form, storedLeave, plan, balance } = useLeaveForm(records, { leaveId, startDate });
    const saveLeave = useSaveLeave();
    const listShifts = useShiftLookup();
    const openPetition = useOpenPetition();
    const showToast = useShowToast();
    const discardGuard = useRef(null);
    const [conflict, setConflict] = useState(null);
    const isSaved = Boolean(storedLeave) && !form.isDirty;
    useHeaderTitle(t(storedLeave ? 'leave.editor.editTitle' : 'leave.editor.newTitle'));

    const closeEditor = () => {
        discardGuard.current?.allowLeaving();
        navigation.goBack();
    };

    const openLeavePetition = () => openPetition('annualLeave', buildLeavePetitionValues(plan));

    const savePlan = async ({ isPetitionRequested, removedShiftIds }) => {
        const { isSuccess } = await saveLeave(plan.leave, { removedShiftIds });
        if (isSuccess) {
            showToast({ message: t('leave.editor.saved') });
            closeEditor();
            if (isPetitionRequested) {
                openLeavePetition();
            }
        }
    };

    const requestSave = useExclusiveAction(({ isPetitionRequested }) =>
        form.submit(async range => {
            const shifts = await listShifts(range);
            if (shifts?.length === 0) {
                await savePlan({ isPetitionRequested, removedShiftIds: [] });
            } else if (shifts) {
                setConflict({ shifts, isPetitionRequested });
            }
        }),
    );

    const footer = isSaved ? (
        <Button
            icon="file-document-outline"
            label={t('leave.editor.openPetition')}
            onPress={() => form.submit(openLeavePetition)}
        />
    ) : (
        <>
            <Button label={t('actions.save')} onPress={() => requestSave({ isPetitionRequested: false })} />
            <Button
                variant="tinted"
                label={t('leave.editor.saveAndOpenPetition')}
                onPress={() => requestSave({ isPetitionRequested: true })}
            />
        </>
    );

    return (
        <ScreenLayout footer={footer}>
            <Section note={!plan && t('leave.editor.rules', { maximum: MAX_LEAVE_DAY_COUNT })}>
                <Card isPadded>
                    <DateTimeField {...form.getFieldProps('startDate')} label={t('leave.editor.startDate')} />
                    <DateTimeField
                        {...form.getFieldProps('endDate')}
                        label={t('leave.editor.endDate')}
                        defaultDate={form.inputs.startDate}
                    />
                </Card>
            </Section>
            {plan && (
                <LeavePlanSummary plan={plan} onChangeEndDate={endDate => form.updateInputs({ endDate })} />
            )}
            {balance && (
                <Card isPadded>
                    <RemainingDaysLine
                        label={t(plan ? 'leave.plan.remaining' : 'leave.balance.remaining')}
                        dayCount={balance.remainingDayCount}
                    />
                </Card>
            )}
            {storedLeave && <DeleteLeaveAction leave={storedLeave} onDeleted={closeEditor} />}
            {conflict && (
                <ShiftConflictSheet
                    shifts={conflict.shifts}
                    onChoose={removedShiftIds =>
                        savePlan({ isPetitionRequested: conflict.isPetitionRequested, removedShiftIds })
                    }
                    onClosed={() => setConflict(null)}
                />
            )}
            <DiscardGuard ref={discardGuard} isDirty={form.isDirty} />
        </ScreenLayout>
    );
};
