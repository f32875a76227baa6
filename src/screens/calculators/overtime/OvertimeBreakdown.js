import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListSection } from '../../../components/ListSection';
import { formatMinutes, formatMoney } from '../../../utils/numberFormat';

/** `amountKurus` is null while the rate is missing or invalid. */
export const OvertimeBreakdown = ({ summary, amountKurus }) => {
    const { t } = useTranslation();
    const { totalMinutes, leaveDayCount, remainingMinutes } = summary;
    const leaveParts = [
        leaveDayCount > 0 && t('units.dayCount', { count: leaveDayCount }),
        remainingMinutes > 0 && formatMinutes(remainingMinutes),
    ];
    return (
        <ListSection title={t('calculators.breakdown.title')}>
            <AmountGroup>
                <AmountLine
                    label={t('calculators.overtime.totalDuration')}
                    value={formatMinutes(totalMinutes)}
                />
                <AmountLine
                    label={t('calculators.overtime.leave')}
                    detail={t('calculators.overtime.leaveDetail')}
                    value={leaveParts.filter(Boolean).join(' ')}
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
