import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { TextField } from '../../../components/form/TextField';
import { ListSection } from '../../../components/ListSection';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Section } from '../../../components/Section';
import { useShowToast } from '../../../context/ToastContext';
import { appendNoteLine, createSwapRules, moveEntry } from '../../../domain/shifts/dutySwap';
import { useSaveShiftEntries } from '../../../hooks/calendar/useShiftMutations';
import { useOpenPetition } from '../../../hooks/petitions/useOpenPetition';
import { useForm } from '../../../hooks/useForm';
import { formatDayAndMonth, formatDayWithWeekday } from '../../../utils/dateFormat';
import { ShiftEntryRow } from '../ShiftEntryRow';
import { formatDayDetail, formatTimeRange } from '../shiftText';
import { showCalendarMonth } from '../showCalendarMonth';
import { ConflictAlerts } from './ConflictAlerts';

const INITIAL_INPUTS = { newDate: null, colleagueName: '' };

/** Route params: { entry }, with its `type`. */
export const DutySwapScreen = ({ navigation, route }) => {
    const { entry } = route.params;
    const { t } = useTranslation();
    const showToast = useShowToast();
    const saveEntries = useSaveShiftEntries();
    const openPetition = useOpenPetition();
    const discardGuard = useRef(null);
    const form = useForm({ rules: createSwapRules(entry), initialInputs: INITIAL_INPUTS });
    const pickedDate = form.inputs.newDate;

    const swapDuty = async ({ newDate, colleagueName }) => {
        const swapNote = t('calendar.swap.entryNote', { colleagueName, date: formatDayAndMonth(entry.date) });
        const { isSuccess } = await saveEntries([appendNoteLine(moveEntry(entry, newDate), swapNote)]);
        if (!isSuccess) {
            return;
        }
        showToast({
            message: t('calendar.swap.moved', { date: formatDayAndMonth(newDate) }),
            action: { label: t('actions.undo'), onPress: () => saveEntries([entry]) },
        });
        discardGuard.current?.allowLeaving();
        showCalendarMonth(navigation, newDate);
        openPetition('dutySwap', {
            dutyDate: entry.date,
            dutyTimeRange: formatTimeRange(entry),
            colleagueName,
            colleagueDutyDate: newDate,
        });
    };

    return (
        <ScreenLayout
            footer={<Button label={t('calendar.swap.confirm')} onPress={() => form.submit(swapDuty)} />}
        >
            <ListSection title={t('calendar.swap.currentEntry', { date: formatDayWithWeekday(entry.date) })}>
                <ShiftEntryRow entry={entry} />
            </ListSection>
            <Section title={t('calendar.swap.newEntry')} note={t('calendar.swap.note')}>
                <Card isPadded>
                    <DateTimeField
                        label={t('calendar.swap.newDate')}
                        hint={pickedDate && formatDayDetail(pickedDate)}
                        defaultDate={entry.date}
                        {...form.getFieldProps('newDate')}
                    />
                    {pickedDate && <ConflictAlerts entry={moveEntry(entry, pickedDate)} />}
                    <TextField
                        label={t('calendar.swap.colleagueName')}
                        autoCapitalize="words"
                        autoCorrect={false}
                        {...form.getFieldProps('colleagueName')}
                    />
                </Card>
            </Section>
            <DiscardGuard ref={discardGuard} isDirty={form.isDirty} />
        </ScreenLayout>
    );
};
