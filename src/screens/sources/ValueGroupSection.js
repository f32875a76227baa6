import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../components/AmountGroup';
import { AmountLine } from '../../components/AmountLine';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useToday } from '../../context/TodayContext';
import { VALUE_GROUPS, findPeriod, isPeriodOutdated, listSources } from '../../domain/datedValues';
import { getMonth } from '../../utils/dates';
import { SourceRow } from './SourceRow';
import { formatPeriod, formatValue, formatValueName } from './valueFormat';

const PeriodCard = ({ valueGroup, period, isInUse }) => {
    const { t } = useTranslation();
    return (
        <ListSection>
            <ListRow title={formatPeriod(period)} tag={isInUse && <Tag label={t('sources.inUse')} />} />
            <AmountGroup>
                {Object.entries(period.values).map(([name, { value, evidence }]) => (
                    <AmountLine
                        key={name}
                        label={formatValueName(valueGroup, name)}
                        detail={t(`sources.evidence.${evidence}`)}
                        value={formatValue(valueGroup, name, value)}
                        valueColor="text"
                    />
                ))}
            </AmountGroup>
            {listSources(Object.values(period.values)).map(source => (
                <SourceRow key={source.label} source={source} />
            ))}
        </ListSection>
    );
};

/** Every period of a value group, newest first, with the evidence of each value and the period's sources. */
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
