import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { TextField } from '../../../components/form/TextField';
import { HeaderAction } from '../../../components/HeaderAction';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { QueryContent } from '../../../components/QueryContent';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ROUTES } from '../../../config/routes';
import { useShowToast } from '../../../context/ToastContext';
import { useShiftEntryForm } from '../../../hooks/calendar/useShiftEntryForm';
import { useDeleteEntriesWithUndo, useSaveShiftEntries } from '../../../hooks/calendar/useShiftMutations';
import { useShiftTypes } from '../../../hooks/calendar/useShiftTypes';
import { useHeaderTitle } from '../../../hooks/useHeaderTitle';
import { formatDayDetail } from '../shiftText';
import { showCalendarMonth } from '../showCalendarMonth';
import { ConflictAlerts } from './ConflictAlerts';
import { ShiftTypeField } from './ShiftTypeField';
import { TimeRangeFields } from './TimeRangeFields';

const ShiftForm = ({ entry, date, types }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showToast = useShowToast();
    const saveEntries = useSaveShiftEntries();
    const deleteEntries = useDeleteEntriesWithUndo();
    const discardGuard = useRef(null);
    const form = useShiftEntryForm({ entry, date, types });

    // An unchanged entry is not written, so it stays in its pattern run.
    const saveAndLeave = leaveScreen =>
        form.submit(async values => {
            if (!entry || form.isDirty) {
                const { isSuccess } = await saveEntries([values]);
                if (!isSuccess) {
                    return;
                }
                showToast({ message: t('calendar.editor.saved') });
            }
            discardGuard.current?.allowLeaving();
            leaveScreen(values);
        });

    const deleteAndLeave = async () => {
        if (await deleteEntries([entry])) {
            discardGuard.current?.allowLeaving();
            navigation.goBack();
        }
    };

    const openSwap = values => {
        const type = types.find(({ id }) => id === values.typeId);
        navigation.replace(ROUTES.DUTY_SWAP, { entry: form.isDirty ? { ...values, type } : entry });
    };

    const showSavedEntry = values => showCalendarMonth(navigation, values.date);

    const footer = <Button label={t('actions.save')} onPress={() => saveAndLeave(showSavedEntry)} />;

    return (
        <ScreenLayout footer={footer}>
            {entry && (
                <ListSection>
                    <ListRow
                        icon="swap-horizontal"
                        title={t('calendar.swap.title')}
                        subtitle={t('calendar.swap.summary')}
                        onPress={() => saveAndLeave(openSwap)}
                    />
                </ListSection>
            )}
            <ShiftTypeField
                types={form.selectableTypes}
                typeId={form.inputs.typeId}
                onSelect={form.selectType}
            />
            <ConflictAlerts entry={form.inputs} />
            <Card isPadded>
                <DateTimeField
                    label={t('calendar.editor.date')}
                    hint={formatDayDetail(form.inputs.date)}
                    {...form.getFieldProps('date')}
                />
                <TimeRangeFields
                    startProps={form.getFieldProps('start')}
                    endProps={form.getFieldProps('end')}
                />
                <TextField label={t('calendar.editor.note')} multiline {...form.getFieldProps('note')} />
            </Card>
            {entry && (
                <HeaderAction icon="trash-can-outline" label={t('actions.delete')} onPress={deleteAndLeave} />
            )}
            <DiscardGuard ref={discardGuard} isDirty={form.isDirty} />
        </ScreenLayout>
    );
};

/** Route params: { entry } to edit it, or { date } to add one. */
export const ShiftEditorScreen = ({ route: { params } }) => {
    const { t } = useTranslation();
    useHeaderTitle(t(params.entry ? 'calendar.editor.editTitle' : 'calendar.editor.addTitle'));
    return (
        <QueryContent query={useShiftTypes()}>
            {types => <ShiftForm {...params} types={types} />}
        </QueryContent>
    );
};
