import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { translate } from '../../locales/i18n';
import { HolidaySections } from './HolidaySections';
import { RuleSection } from './RuleSection';
import { ValueGroupSection } from './ValueGroupSection';

const TOPICS = {
    coefficients: { valueGroups: ['coefficients', 'raises'], ruleGroups: [] },
    hourlyPay: { valueGroups: ['lessons', 'duty'], ruleGroups: ['hours', 'assumptions'] },
    budget: { valueGroups: ['budget', 'lodging'], ruleGroups: ['travel'] },
    tax: { valueGroups: ['tax', 'deductions'], ruleGroups: [] },
    leave: { valueGroups: [], ruleGroups: ['leave'] },
};
const TOPIC_OPTIONS = Object.keys(TOPICS).map(value => ({
    value,
    label: translate(`sources.topics.${value}`),
}));

const findTopic = group =>
    Object.keys(TOPICS).find(topic =>
        [...TOPICS[topic].valueGroups, ...TOPICS[topic].ruleGroups].includes(group),
    );

/** The optional route param `valueGroup`, a value group or a rule group, selects the first topic. */
export const SourcesScreen = ({ route }) => {
    const { t } = useTranslation();
    const [topic, setTopic] = useState(findTopic(route.params?.valueGroup ?? 'coefficients'));
    const { valueGroups, ruleGroups } = TOPICS[topic];

    return (
        <ScreenLayout>
            <SegmentedControl
                label={t('sources.topicsLabel')}
                options={TOPIC_OPTIONS}
                value={topic}
                onChange={setTopic}
            />
            {valueGroups.map(valueGroup => (
                <ValueGroupSection key={valueGroup} valueGroup={valueGroup} />
            ))}
            {ruleGroups.map(ruleGroup => (
                <RuleSection key={ruleGroup} ruleGroup={ruleGroup} />
            ))}
            {topic === 'leave' && <HolidaySections />}
            <Section note={t('sources.explanation')} />
        </ScreenLayout>
    );
};
