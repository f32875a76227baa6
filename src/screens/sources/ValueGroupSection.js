import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useToday } from '../../context/TodayContext';
import { VALUE_GROUPS, findPeriod, isPeriodOutdated } from '../../domain/datedValues';
import { getMonth } from '../../utils/dates';
import { CitedLines } from './CitedLines';
import { formatPeriod, formatValue, formatValueName } from './valueFormat';

const PeriodCard = ({ valueGroup, period, isInUse }) => {
    const { t } = useTranslation();
    const lines = Object.entries(period.values).map(([name, { value, evidence, source }]) => ({
        key: name,
        label: formatValueName(valueGroup, name),
        value: formatValue(valueGroup, name, value),
        evidence,
        source,
    }));
    return (
        <ListSection>
            <ListRow title={formatPeriod(period)} tag={isInUse && <Tag label={t('sources.inUse')} />} />
            <CitedLines lines={lines} />
        </ListSection>
    );
};

/** Every period of a value group, newest first, with the evidence and the source of each value. */
export const ValueGroupSection = ({ valueGroup }) => {
    const { t } = useTranslation();
    const month = getMonth(useToday());
    const periods = VALUE_GROUPS[valueGroup];
    const currentPeriod = findPeriod(periods, month);
    return (
        <Section
            title={t(`sources.groups.${valueGroup}`)}
            note={t(`sources.groupNotes.${valueGroup}`, { defaultValue: '' })}
        >
            {currentPeriod && isPeriodOutdated(currentPeriod, month) && (
                <InlineAlert
                    icon="history"
                    message={t('sources.outdated', { period: formatPeriod(currentPeriod) })}
                />
            )}
            {[...periods].reverse().map(period => (
                <PeriodCard
                    key={period.periodStart}
                    valueGroup={valueGroup}
                    period={period}
                    isInUse={period === currentPeriod}
                />
            ))}
        </Section>
    );
};
