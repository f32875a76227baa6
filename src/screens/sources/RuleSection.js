import { useTranslation } from 'react-i18next';
import { ListSection } from '../../components/ListSection';
import legalRules from '../../data/legalRules.json';
import { CitedLines } from './CitedLines';

/** The rules of `ruleGroup` that the formulas apply, with their evidence. An assumption has no source. */
export const RuleSection = ({ ruleGroup }) => {
    const { t } = useTranslation();
    const lines = legalRules[ruleGroup].map(rule => ({ ...rule, label: t(`sources.rules.${rule.key}`) }));
    return (
        <ListSection title={t(`sources.ruleGroups.${ruleGroup}`)}>
            <CitedLines lines={lines} />
        </ListSection>
    );
};
