import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListSection } from '../../../components/ListSection';
import { translate } from '../../../locales/i18n';
import { formatMinutes, formatMoney } from '../../../utils/numberFormat';

/** `amountKurus` is null while the rate is missing or invalid. */
export const OvertimeBreakdown = ({ summary, amountKurus }) => {
    const { totalMinutes, leaveDayCount, remainingMinutes } = summary;
    const detailKey = remainingMinutes > 0 ? 'leaveRemainder' : 'leaveDetail';
    return (
        <ListSection title={translate('calculators.breakdown.title')}>
            <AmountGroup>
                <AmountLine
                    label={translate('calculators.overtime.totalDuration')}
                    value={formatMinutes(totalMinutes)}
                />
                <AmountLine
                    label={translate('calculators.overtime.leave')}
                    detail={translate(`calculators.overtime.${detailKey}`, {
                        duration: formatMinutes(remainingMinutes),
                    })}
                    value={translate('units.dayCount', { count: leaveDayCount })}
                />
            </AmountGroup>
            <AmountGroup>
                <AmountLine
                    emphasis="total"
                    label={translate('calculators.overtime.result')}
                    value={amountKurus === null ? '—' : formatMoney(amountKurus)}
                />
            </AmountGroup>
        </ListSection>
    );
};
