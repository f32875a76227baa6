import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../components/AmountGroup';
import { AmountLine } from '../../components/AmountLine';
import { ListSection } from '../../components/ListSection';
import legalRules from '../../data/legalRules.json';
import { listSources } from '../../domain/datedValues';
import { SourceRow } from './SourceRow';

/** The rules of `ruleGroup` that the formulas apply, each with its evidence. An assumption has no source. */
export const RuleSection = ({ ruleGroup }) => {
    const { t } = useTranslation();
    const rules = legalRules[ruleGroup];
    return (
        <ListSection title={t(`sources.ruleGroups.${ruleGroup}`)}>
            <AmountGroup>
                {rules.map(({ key, evidence }) => (
                    <AmountLine
                        key={key}
                        label={t(`sources.rules.${key}`)}
                        detail={t(`sources.evidence.${evidence}`)}
                    />
                ))}
            </AmountGroup>
            {listSources(rules.filter(rule => rule.source)).map(source => (
                <SourceRow key={source.label} source={source} />
            ))}
        </ListSection>
    );
};
