import { keepPreviousData } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useState } from 'react';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { ROUTES } from '../../config/routes';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { findLeaveOnDate } from '../../domain/shifts/requiredHours';
import { listSelectableTypes } from '../../domain/shifts/shiftTypes';
import { useQuickAdd } from '../../hooks/calendar/useQuickAdd';
import { usePrefetchAdjacentMonths, useShiftMonth } from '../../hooks/calendar/useShiftMonth';
import { useStableCallback } from '../../hooks/useStableCallback';
import { getMonth } from '../../utils/dates';
import { CalendarLinks } from './CalendarLinks';
import { DaySheet } from './DaySheet';
import { EntryActions } from './EntryActions';
import { MonthCard } from './grid/MonthCard';
import { CalendarPdfAction } from './pdf/CalendarPdfAction';
import { QuickAddBar } from './QuickAddBar';
import { MonthSummary } from './summary/MonthSummary';

export const CalendarScreen = ({ navigation, route: { params } }) => {
    const today = useToday();
    const { profession } = useSettings();
    const [month, setMonth] = useState(params?.month ?? getMonth(today));
    const [daySheet, setDaySheet] = useState({ isVisible: false, date: today });
    const query = useShiftMonth(month, { placeholderData: keepPreviousData });
    // The grid is drawn first; what lies below it follows in a later frame.
    const deferredMonth = useDeferredValue(query.data);
    usePrefetchAdjacentMonths(query.data);
    const types = listSelectableTypes(query.data?.types ?? [], profession);
    const quickAdd = useQuickAdd();
    const startQuickAdd = useStableCallback(() => quickAdd.selectType(types[0]));

    // Each navigation brings a new params object, also when it names the same month again.
    useEffect(() => {
        if (params?.month) {
            setMonth(params.month);
        }
    }, [params]);

    const openDate = date => {
        if (query.data.entriesByDate[date] || findLeaveOnDate(query.data.leaves, date)) {
            setDaySheet({ isVisible: true, date });
        } else {
            navigation.navigate(ROUTES.SHIFT_EDITOR, { date });
        }
    };

    const handlePressDate = useStableCallback(quickAdd.isActive ? quickAdd.toggleDate : openDate);

    return (
        <ScreenLayout footer={quickAdd.isActive && <QuickAddBar quickAdd={quickAdd} types={types} />}>
            <QueryContent query={query}>
                {shiftMonth => (
                    <>
                        <Section>
                            <MonthCard
                                shiftMonth={shiftMonth}
                                hasEmptyHint={shiftMonth.entries.length === 0 && !quickAdd.isActive}
                                onChangeMonth={setMonth}
                                onPressDate={handlePressDate}
                            />
                            {!quickAdd.isActive && <EntryActions onStartQuickAdd={startQuickAdd} />}
                        </Section>
                        {deferredMonth && (
                            <MonthSummary month={deferredMonth.month} summary={deferredMonth.summary} />
                        )}
                        {deferredMonth && !quickAdd.isActive && (
                            <CalendarLinks
                                month={deferredMonth.month}
                                hasEntries={deferredMonth.entries.length > 0}
                            />
                        )}
                        <DaySheet
                            {...daySheet}
                            shiftMonth={shiftMonth}
                            onClose={() => setDaySheet({ ...daySheet, isVisible: false })}
                        />
                    </>
                )}
            </QueryContent>
            <CalendarPdfAction month={month} />
        </ScreenLayout>
    );
};
