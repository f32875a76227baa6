import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/DateTimeField';
import { InlineAlert } from '../../components/InlineAlert';
import { findRangeError } from '../../domain/patterns/patternPlan';
import { useRangeEntries } from '../../hooks/calendar/useRangeQueries';
import { useDeleteEntriesWithUndo } from '../../hooks/calendar/useShiftMutations';
import { useForm } from '../../hooks/useForm';
import { getFirstDate, getLastDate } from '../../utils/dates';

const validateRange = range => {
    const rangeError = findRangeError(range);
    return rangeError ? { endDate: rangeError } : {};
};

/** Deletes the entries of a date range, which starts out as `month`. Renders sibling parts for a BottomSheet. */
export const DeleteRangeForm = ({ month, onDeleted }) => {
    const { t } = useTranslation();
    const deleteEntries = useDeleteEntriesWithUndo();
    const form = useForm({
        rules: {},
        initialInputs: { startDate: getFirstDate(month), endDate: getLastDate(month) },
        validate: validateRange,
    });
    const entriesQuery = useRangeEntries(form.values);
    const count = entriesQuery.data?.length ?? 0;

    const deleteRange = async () => {
        if (await deleteEntries(entriesQuery.data)) {
            onDeleted();
        }
    };

    return (
        <>
            <DateTimeField label={t('calendar.deleteRange.startDate')} {...form.getFieldProps('startDate')} />
            <DateTimeField label={t('calendar.deleteRange.endDate')} {...form.getFieldProps('endDate')} />
            {entriesQuery.isError && (
                <InlineAlert
                    tone="danger"
                    message={t('calendar.deleteRange.loadFailed')}
                    onPress={entriesQuery.refetch}
                />
            )}
            <Button
                variant="danger"
                label={t(count > 0 ? 'calendar.deleteRange.confirm' : 'calendar.deleteRange.empty', {
                    count,
                })}
                isDisabled={count === 0}
                onPress={deleteRange}
            />
        </>
    );
};
