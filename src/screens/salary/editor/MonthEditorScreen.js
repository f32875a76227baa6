import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { getNumberInputProps } from '../../../components/form/numberKinds';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { TextField } from '../../../components/form/TextField';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useToday } from '../../../context/TodayContext';
import { getNewRecordMonth, isUsualRaiseMonth } from '../../../domain/salary/salaryHistory';
import { useSalaryMonthForm } from '../../../hooks/salary/useSalaryMonthForm';
import { useHeaderTitle } from '../../../hooks/useHeaderTitle';
import { getMonth } from '../../../utils/dates';
import { DeleteMonthButton } from '../DeleteMonthButton';
import { SalaryMonthLoader } from '../SalaryMonthLoader';
import { ItemsEditor } from './ItemsEditor';
import { SalaryMonthField } from './SalaryMonthField';
import { SaveMonthButton } from './SaveMonthButton';

const MonthEditor = ({ history, salaryMonth, items }) => {
    const { t } = useTranslation();
    const today = useToday();
    const discardGuard = useRef(null);
    const form = useSalaryMonthForm({
        storedMonth: salaryMonth,
        storedItems: items,
        defaultMonth: getNewRecordMonth(history, getMonth(today)),
    });
    const otherRecords = useMemo(() => history.filter(record => record.id !== form.id), [history, form.id]);
    useHeaderTitle(t(salaryMonth ? 'salary.editor.editTitle' : 'salary.addMonth'));

    // The guard is already unmounted when a deletion has re-rendered the screen first.
    const allowLeaving = useCallback(() => discardGuard.current?.allowLeaving(), []);

    return (
        <ScreenLayout
            footer={<SaveMonthButton form={form} otherRecords={otherRecords} onSaved={allowLeaving} />}
        >
            <Card isPadded>
                <SalaryMonthField
                    month={form.month}
                    hasEdits={form.hasEdits}
                    onChange={form.setMonth}
                    storedMonth={salaryMonth?.month}
                    otherRecords={otherRecords}
                />
                <TextField
                    {...form.netField}
                    {...getNumberInputProps('money')}
                    label={t('salary.editor.net')}
                    hint={t('salary.editor.netHint')}
                />
            </Card>
            <Card>
                <SwitchRow
                    {...form.raiseField}
                    label={t('salary.raiseMonth')}
                    hint={t(
                        isUsualRaiseMonth(form.month)
                            ? 'salary.editor.usualRaiseHint'
                            : 'salary.editor.raiseHint',
                    )}
                />
            </Card>
            <ItemsEditor
                form={form}
                previousRecord={otherRecords.find(record => record.month < form.month)}
            />
            {salaryMonth && <DeleteMonthButton salaryMonth={salaryMonth} onDeleted={allowLeaving} />}
            <DiscardGuard ref={discardGuard} isDirty={form.isDirty} />
        </ScreenLayout>
    );
};

/** Edits the month in params.monthId, or adds one without it. */
export const MonthEditorScreen = ({ route }) => {
    const monthId = route.params?.monthId;
    return (
        <SalaryMonthLoader key={monthId} monthId={monthId}>
            {data => <MonthEditor {...data} />}
        </SalaryMonthLoader>
    );
};
