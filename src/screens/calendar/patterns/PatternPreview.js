import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/InlineAlert';
import { OptionSheet } from '../../../components/OptionSheet';
import { Section } from '../../../components/Section';
import { formatDayAndMonth } from '../../../utils/dateFormat';
import { formatTimeRange } from '../shiftText';
import { formatDayName } from './cycleLabels';
import { PreviewGrid } from './PreviewGrid';

const PREVIEW_DAY_COUNT = 14;

/** Shows the first of plannedDays, and lets the user choose the day of the cycle on which the range starts. */
export const PatternPreview = ({ form, plannedDays, types }) => {
    const { t } = useTranslation();
    const [isChoosingStart, setIsChoosingStart] = useState(false);
    const { cycle, startIndex, startDate } = form.pattern;
    const shownDays = plannedDays.slice(0, PREVIEW_DAY_COUNT);
    const leaveDayCount = plannedDays.filter(day => day.isOnLeave).length;

    const startOptions = cycle.map((day, index) => ({
        value: index,
        label: `${t('patterns.cycleDay', { dayNumber: index + 1 })} · ${formatDayName(types, day)}`,
        description: day && formatTimeRange(day),
    }));

    return (
        <Section
            title={t('patterns.preview.title', { count: shownDays.length })}
            action={{
                label: t('patterns.preview.startDay', { dayNumber: startIndex + 1 }),
                icon: 'chevron-down',
                onPress: () => setIsChoosingStart(true),
            }}
        >
            <PreviewGrid days={shownDays} types={types} />
            {leaveDayCount > 0 && (
                <InlineAlert
                    tone="success"
                    icon="beach"
                    message={t('patterns.preview.leaveNotice', { count: leaveDayCount })}
                />
            )}
            <OptionSheet
                isVisible={isChoosingStart}
                title={t('patterns.preview.startDayTitle')}
                subtitle={t('patterns.preview.startDayQuestion', { date: formatDayAndMonth(startDate) })}
                options={startOptions}
                value={startIndex}
                onSelect={index => form.updateInputs({ startIndex: index })}
                onClose={() => setIsChoosingStart(false)}
            />
        </Section>
    );
};
