import { translate } from '../../locales/i18n';
import { formatHours, formatMoney, formatPercent } from '../../utils/numberFormat';
import { AmountGroup } from '../AmountGroup';
import { AmountLine } from '../AmountLine';
import { ListSection } from '../ListSection';

const getLabelParameters = ({ hours, count, percent }) => ({
    hours: hours && formatHours(hours),
    percent: percent && formatPercent(percent),
    quantity: count,
});

const getDetail = ({ key, capKurus }) => {
    if (key === 'lodging') {
        return translate('calculators.breakdown.lodgingCap', { cap: formatMoney(capKurus) });
    }
    return key === 'unpaidOnCallHours' ? translate('calculators.breakdown.unpaidOnCallReason') : undefined;
};

/**
 * Shows the result of a pay function line by line. `children` are rows above the lines, in the same container.
 * `totalLabel` replaces the label of the net amount. Other props go to the ListSection.
 */
export const PayBreakdown = ({ pay, totalLabel, children, ...sectionProps }) => {
    const getLabel = line => translate(`calculators.lines.${line.key}`, getLabelParameters(line));
    const hasEarnings = pay.earnings.length > 0;

    return (
        <ListSection title={translate('calculators.breakdown.title')} {...sectionProps}>
            {children}
            {hasEarnings && (
                <AmountGroup>
                    {pay.earnings.map((line, index) => (
                        <AmountLine
                            key={index}
                            label={getLabel(line)}
                            detail={getDetail(line)}
                            value={formatMoney(line.amountKurus)}
                        />
                    ))}
                </AmountGroup>
            )}
            {hasEarnings && (
                <AmountGroup>
                    <AmountLine
                        emphasis="strong"
                        label={translate('calculators.breakdown.gross')}
                        value={formatMoney(pay.grossKurus)}
                    />
                    {pay.deductions.map(line => (
                        <AmountLine
                            key={line.key}
                            label={getLabel(line)}
                            value={formatMoney(-line.amountKurus)}
                        />
                    ))}
                </AmountGroup>
            )}
            <AmountGroup>
                <AmountLine
                    emphasis="total"
                    label={totalLabel ?? translate('calculators.estimatedNet')}
                    value={formatMoney(pay.netKurus)}
                />
            </AmountGroup>
        </ListSection>
    );
};
