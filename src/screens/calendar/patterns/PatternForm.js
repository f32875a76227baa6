import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { QueryContent } from '../../../components/QueryContent';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { CUSTOM_PATTERN_KEY } from '../../../domain/patterns/cycles';
import { planPatternDays } from '../../../domain/patterns/patternPlan';
import { useRangeLeaves } from '../../../hooks/calendar/useRangeQueries';
import { usePatternForm } from '../../../hooks/patterns/usePatternForm';
import { showCalendarMonth } from '../showCalendarMonth';
import { ApplyPatternBar } from './ApplyPatternBar';
import { CustomCycleSection } from './CustomCycleSection';
import { PatternChoice } from './PatternChoice';
import { PatternPreview } from './PatternPreview';
import { PatternRangeSection } from './PatternRangeSection';
import { PresetTypesSection } from './PresetTypesSection';

export const PatternForm = ({ types, lastCustomCycle }) => {
    const navigation = useNavigation();
    const discardGuard = useRef(null);
    const form = usePatternForm({ types, lastCustomCycle });
    const { pattern } = form;
    const leavesQuery = useRangeLeaves(pattern);
    const plannedDays = form.values ? planPatternDays(pattern, leavesQuery.data) : [];
    const isCustom = pattern.patternKey === CUSTOM_PATTERN_KEY;

    const showCalendar = () => {
        discardGuard.current?.allowLeaving();
        showCalendarMonth(navigation, pattern.startDate);
    };

    const footer = <ApplyPatternBar form={form} plannedDays={plannedDays} onApplied={showCalendar} />;

    return (
        <ScreenLayout footer={footer}>
            <PatternChoice value={pattern.patternKey} onChange={form.setPatternKey} />
            {isCustom && <CustomCycleSection form={form} types={types} />}
            <PatternRangeSection form={form} hasStartTime={!isCustom} />
            {plannedDays.length > 0 && (
                <QueryContent query={leavesQuery}>
                    {() => <PatternPreview form={form} plannedDays={plannedDays} types={types} />}
                </QueryContent>
            )}
            {!isCustom && <PresetTypesSection form={form} types={types} />}
            <DiscardGuard ref={discardGuard} isDirty={form.isDirty} />
        </ScreenLayout>
    );
};
