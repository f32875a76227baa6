import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/Icon';
import { InlineAlert } from '../../../components/InlineAlert';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { ShiftTypeDot } from '../../../components/shifts/ShiftTypeDot';
import { Tag } from '../../../components/Tag';
import { MAX_CYCLE_DAY_COUNT, findOverlappingDayIndex } from '../../../domain/patterns/cycles';
import { getTypeDefaults } from '../../../domain/shifts/shiftTypes';
import { formatTimeRange } from '../shiftText';
import { CycleDaySheet } from './CycleDaySheet';
import { formatDayName } from './cycleLabels';

/** Builds the user's own cycle. The chips are above the list, so they stay in place while the list grows. */
export const CustomCycleSection = ({ form, types }) => {
    const { t } = useTranslation();
    const [editedIndex, setEditedIndex] = useState(0);
    const [isEditing, setIsEditing] = useState(false);
    const { cycle } = form.pattern;
    const { error, scrollRequest } = form.getFieldProps('customCycle');
    const overlappingIndex = findOverlappingDayIndex(cycle);

    const renderAddChip = (day, leading) => (
        <Chip
            key={day?.typeId ?? 'rest'}
            label={formatDayName(types, day)}
            aria-label={t('patterns.custom.addDay', { name: formatDayName(types, day) })}
            leading={leading}
            onPress={() => form.setCustomCycle([...cycle, day])}
        />
    );

    const editDay = index => {
        setEditedIndex(index);
        setIsEditing(true);
    };

    return (
        <>
            <Card isPadded>
                <FieldFrame
                    label={t('patterns.custom.addLabel')}
                    error={scrollRequest && error}
                    scrollRequest={scrollRequest}
                >
                    {cycle.length < MAX_CYCLE_DAY_COUNT ? (
                        <ChipGroup>
                            {renderAddChip(null, <Icon name="coffee-outline" size={16} />)}
                            {types
                                .filter(type => !type.isArchived)
                                .map(type =>
                                    renderAddChip(getTypeDefaults(type), <ShiftTypeDot color={type.color} />),
                                )}
                        </ChipGroup>
                    ) : (
                        <InlineAlert
                            tone="neutral"
                            message={t('patterns.custom.full', { maximum: MAX_CYCLE_DAY_COUNT })}
                        />
                    )}
                </FieldFrame>
            </Card>
            {cycle.length > 0 && (
                <ListSection
                    title={t('patterns.custom.title', { count: cycle.length })}
                    action={{
                        label: t('patterns.custom.removeLastDay'),
                        onPress: () => form.setCustomCycle(cycle.slice(0, -1)),
                    }}
                >
                    {cycle.map((day, index) => (
                        <ListRow
                            key={index}
                            leading={
                                <Tag
                                    tone={day ? 'accent' : 'neutral'}
                                    label={t('patterns.cycleDay', { dayNumber: index + 1 })}
                                />
                            }
                            title={formatDayName(types, day)}
                            subtitle={day && formatTimeRange(day)}
                            onPress={() => editDay(index)}
                        />
                    ))}
                </ListSection>
            )}
            {overlappingIndex >= 0 && (
                <InlineAlert
                    icon="alert-outline"
                    message={t('patterns.custom.overlap', { dayNumber: overlappingIndex + 1 })}
                />
            )}
            <CycleDaySheet
                isVisible={isEditing}
                cycle={cycle}
                dayIndex={editedIndex}
                types={types}
                onChange={form.setCustomCycle}
                onClose={() => setIsEditing(false)}
            />
        </>
    );
};
