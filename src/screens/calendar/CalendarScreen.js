import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { ROUTES } from '../../config/routes';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { findLeaveOnDate } from '../../domain/shifts/requiredHours';
import { listSelectableTypes } from '../../domain/shifts/shiftTypes';
import { useQuickAdd } from '../../hooks/calendar/useQuickAdd';
import { useShiftMonth } from '../../hooks/calendar/useShiftMonth';
import { getMonth } from '../../utils/dates';
import { DaySheet } from './DaySheet';
import { EntryActions } from './EntryActions';
import { MonthCard } from './grid/MonthCard';
import { PatternRunsRow } from './patterns/PatternRunsRow';
import { CalendarPdfAction } from './pdf/CalendarPdfAction';
import { QuickAddBar } from './QuickAddBar';
import { MonthSummary } from './summary/MonthSummary';

export const CalendarScreen = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { profession } = useSettings();
    const [month, setMonth] = useState(params?.month ?? getMonth(today));
    const [daySheet, setDaySheet] = useState({ isVisible: false, date: today });
    const query = useShiftMonth(month, { placeholderData: keepPreviousData });
    const types = listSelectableTypes(query.data?.types ?? [], profession);
    const quickAdd = useQuickAdd(query.data?.types);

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
                                onPressDate={quickAdd.isActive ? quickAdd.toggleDate : openDate}
                            />
                            {!quickAdd.isActive && (
                                <EntryActions onStartQuickAdd={() => quickAdd.selectType(types[0].id)} />
                            )}
                        </Section>
                        <MonthSummary month={shiftMonth.month} summary={shiftMonth.summary} />
                        {!quickAdd.isActive && (
                            <ListSection>
                                <PatternRunsRow />
                                <ListRow
                                    icon="palette-outline"
                                    title={t('calendar.types.title')}
                                    onPress={() => navigation.navigate(ROUTES.SHIFT_TYPES)}
                                />
                            </ListSection>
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
