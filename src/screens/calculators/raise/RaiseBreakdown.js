import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListSection } from '../../../components/ListSection';
import {
    formatMoney,
    formatMoneyChange,
    formatPercent,
    formatPercentChange,
} from '../../../utils/numberFormat';

export const RaiseBreakdown = ({ input, raise }) => {
    const { t } = useTranslation();
    return (
        <ListSection title={t('calculators.breakdown.title')}>
            <AmountGroup>
                <AmountLine
                    label={t('calculators.raise.currentNet')}
                    value={formatMoney(input.currentNetKurus)}
                />
                <AmountLine
                    label={t('calculators.raise.raiseLine', { percent: formatPercent(input.raisePercent) })}
                    value={formatMoney(raise.raiseKurus)}
                />
                {input.inflationPercent > 0 && (
                    <AmountLine
                        label={t('calculators.raise.inflationLine', {
                            percent: formatPercent(input.inflationPercent),
                        })}
                        value={formatMoney(raise.inflationKurus)}
                    />
                )}
            </AmountGroup>
            <AmountGroup>
                <AmountLine
                    emphasis="strong"
                    label={t('calculators.raise.increase')}
                    value={formatMoneyChange(raise.increaseKurus)}
                    valueColor="success"
                />
                <AmountLine
                    label={t('calculators.raise.combinedRate')}
                    value={formatPercentChange(raise.combinedPercent)}
                />
            </AmountGroup>
            <AmountGroup>
                <AmountLine
                    emphasis="total"
                    label={t('calculators.raise.result')}
                    value={formatMoney(raise.newNetKurus)}
                />
            </AmountGroup>
        </ListSection>
    );
};
