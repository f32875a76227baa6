import { useState } from 'react';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { ROUTES } from '../../config/routes';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { findLeaveOnDate } from '../../domain/leave/leaveDays';
import { listSelectableTypes } from '../../domain/shifts/shiftTypes';
import { useQuickAdd } from '../../hooks/calendar/useQuickAdd';
import { useSelectedMonth } from '../../hooks/calendar/useSelectedMonth';
import { useMonthRecords, usePrefetchAdjacentMonths } from '../../hooks/calendar/useShiftMonth';
import { useStableCallback } from '../../hooks/useStableCallback';
import { DaySheet } from './DaySheet';
import { EntryActions } from './EntryActions';
import { MonthCard } from './grid/MonthCard';
import { MonthDetails } from './MonthDetails';
import { CalendarPdfAction } from './pdf/CalendarPdfAction';
import { QuickAddBar } from './QuickAddBar';

export const CalendarScreen = ({ navigation }) => {
    const today = useToday();
    const { profession } = useSettings();
    const { month, setMonth, navigationCount } = useSelectedMonth();
    const [daySheet, setDaySheet] = useState({ isVisible: false, date: today });
    const query = useMonthRecords(month);
    usePrefetchAdjacentMonths(query.data);
    const types = listSelectableTypes(query.data?.types ?? [], profession);
    const quickAdd = useQuickAdd();
    const startQuickAdd = useStableCallback(() => quickAdd.selectType(types[0]));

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
                {records => (
                    <>
                        <Section>
                            <MonthCard
                                records={records}
                                hasEmptyHint={records.entries.length === 0 && !quickAdd.isActive}
                                onChangeMonth={setMonth}
                                onPressDate={handlePressDate}
                            />
                            {!quickAdd.isActive && <EntryActions onStartQuickAdd={startQuickAdd} />}
                        </Section>
                        {/* The key drops the previous sections, so the screen opens at the grid. */}
                        <MonthDetails key={navigationCount} records={records} hasLinks={!quickAdd.isActive} />
                        <DaySheet
                            {...daySheet}
                            records={records}
                            onClose={() => setDaySheet({ ...daySheet, isVisible: false })}
                        />
                    </>
                )}
            </QueryContent>
            <CalendarPdfAction month={month} />
        </ScreenLayout>
    );
};
