import { useCallback, useState } from 'react';
import { ListSection } from '../../../components/ListSection';
import { MonthSelector } from '../../../components/MonthSelector';
import { QueryContent } from '../../../components/QueryContent';
import { useToday } from '../../../context/TodayContext';
import { getNewEntryDate } from '../../../domain/calculators/overtimeForm';
import { useOvertimeMonth } from '../../../hooks/calculators/useOvertime';
import { useOvertimeRateForm } from '../../../hooks/calculators/useOvertimeRateForm';
import { useIsFirstRender } from '../../../hooks/useIsFirstRender';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { translate } from '../../../locales/i18n';
import { getMonth } from '../../../utils/dates';
import { ActionRow } from '../ActionRow';
import { OvertimeEntryRows } from './OvertimeEntryRows';
import { OvertimeEntrySheet } from './OvertimeEntrySheet';
import { OvertimeLayout } from './OvertimeLayout';

// The rows below these mount a frame later.
const FIRST_SCREEN_ROW_COUNT = 6;

const MonthLog = ({ overtimeMonth, onChangeMonth }) => {
    const today = useToday();
    const { form, rateProps } = useOvertimeRateForm(overtimeMonth);
    // Each opening gets a new key, so the sheet's form starts from its entry.
    const [editor, setEditor] = useState({ key: 0, entry: null });
    const { month, entries } = overtimeMonth;

    const openEditor = useCallback(entry => setEditor(({ key }) => ({ key: key + 1, entry })), []);

    const addEntry = useStableCallback(() =>
        form.submit(({ hourlyRate }) =>
            openEditor({ date: getNewEntryDate(month, today), hourlyRateKurus: hourlyRate }),
        ),
    );
    const isFirstRender = useIsFirstRender();

    return (
        <>
            <OvertimeLayout
                form={form}
                rateProps={rateProps}
                rateNote={entries.length > 0 && translate('calculators.overtime.rateNote')}
                month={month}
                entries={entries}
                monthRow={<MonthSelector month={month} onChange={onChangeMonth} />}
            >
                <ListSection title={translate('calculators.overtime.entriesTitle')}>
                    <ActionRow label={translate('calculators.overtime.addEntry')} onPress={addEntry} />
                    {entries.length > 0 && (
                        <OvertimeEntryRows
                            entries={isFirstRender ? entries.slice(0, FIRST_SCREEN_ROW_COUNT) : entries}
                            onSelect={openEditor}
                        />
                    )}
                </ListSection>
            </OvertimeLayout>
            {editor.entry && (
                <OvertimeEntrySheet key={editor.key} entry={editor.entry} onSaved={onChangeMonth} />
            )}
        </>
    );
};

/** The logged overtime, one month at a time. */
export const OvertimeLog = ({ initialMonth }) => {
    const today = useToday();
    const [month, setMonth] = useState(initialMonth ?? getMonth(today));
    return (
        <QueryContent query={useOvertimeMonth(month)}>
            {overtimeMonth => <MonthLog overtimeMonth={overtimeMonth} onChangeMonth={setMonth} />}
        </QueryContent>
    );
};
