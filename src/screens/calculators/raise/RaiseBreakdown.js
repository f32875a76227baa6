import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListSection } from '../../../components/ListSection';
import { translate } from '../../../locales/i18n';
import {
    formatMoney,
    formatMoneyChange,
    formatPercent,
    formatPercentChange,
} from '../../../utils/numberFormat';

export const RaiseBreakdown = ({ input, raise }) => (
    <ListSection title={translate('calculators.breakdown.title')}>
        <AmountGroup>
            <AmountLine
                label={translate('calculators.raise.currentNet')}
                value={formatMoney(input.currentNetKurus)}
            />
            <AmountLine
                label={translate('calculators.raise.raiseLine', {
                    percent: formatPercent(input.raisePercent),
                })}
                value={formatMoney(raise.raiseKurus)}
            />
            {input.inflationPercent > 0 && (
                <AmountLine
                    label={translate('calculators.raise.inflationLine', {
                        percent: formatPercent(input.inflationPercent),
                    })}
                    value={formatMoney(raise.inflationKurus)}
                />
            )}
        </AmountGroup>
        <AmountGroup>
            <AmountLine
                emphasis="strong"
                label={translate('calculators.raise.increase')}
                value={formatMoneyChange(raise.increaseKurus)}
                valueColor="success"
            />
            <AmountLine
                label={translate('calculators.raise.combinedRate')}
                value={formatPercentChange(raise.combinedPercent)}
            />
        </AmountGroup>
        <AmountGroup>
            <AmountLine
                emphasis="total"
                label={translate('calculators.raise.result')}
                value={formatMoney(raise.newNetKurus)}
            />
        </AmountGroup>
    </ListSection>
);
