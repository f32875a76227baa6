import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListSection } from '../../../components/ListSection';
import { formatMinutes, formatMoney } from '../../../utils/numberFormat';

/** `amountKurus` is null while the rate is missing or invalid. */
export const OvertimeBreakdown = ({ summary, amountKurus }) => {
    const { t } = useTranslation();
    const { totalMinutes, leaveDayCount, remainingMinutes } = summary;
    const detailKey = remainingMinutes > 0 ? 'leaveRemainder' : 'leaveDetail';
    return (
        <ListSection title={t('calculators.breakdown.title')}>
            <AmountGroup>
                <AmountLine
                    label={t('calculators.overtime.totalDuration')}
                    value={formatMinutes(totalMinutes)}
                />
                <AmountLine
                    label={t('calculators.overtime.leave')}
                    detail={t(`calculators.overtime.${detailKey}`, {
                        duration: formatMinutes(remainingMinutes),
                    })}
                    value={t('units.dayCount', { count: leaveDayCount })}
                />
            </AmountGroup>
            <AmountGroup>
                <AmountLine
                    emphasis="total"
                    label={t('calculators.overtime.result')}
                    value={amountKurus === null ? '—' : formatMoney(amountKurus)}
                />
            </AmountGroup>
        </ListSection>
    );
};
