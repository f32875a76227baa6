import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListSection } from '../../../components/ListSection';
import { MetricPanel } from '../../../components/MetricPanel';
import { Section } from '../../../components/Section';
import { ShiftTypeDot } from '../../../components/shifts/ShiftTypeDot';
import { isReferenceValue } from '../../../domain/pay/dutyPay';
import { formatMinutes, formatMoney, formatNumber } from '../../../utils/numberFormat';

export const HoursSection = ({ summary }) => {
    const { t } = useTranslation();
    const { entryCount, totalMinutes, typeTotals, titleGroup, hasPayableHours, pay } = summary;

    const metrics = [
        { label: t('calendar.summary.entryCount'), value: formatNumber(entryCount) },
        { label: t('calendar.summary.totalHours'), value: formatMinutes(totalMinutes, { isShort: true }) },
    ];
    // A reference value needs its explanation, so it appears only in the breakdown.
    if (hasPayableHours && !isReferenceValue(titleGroup)) {
        metrics.push({ label: t('calculators.estimatedNet'), value: formatMoney(pay.netKurus) });
    }

    return (
        <Section title={t('calendar.summary.title')}>
            <MetricPanel metrics={metrics} />
            <ListSection>
                <AmountGroup>
                    {typeTotals.map(total => (
                        <AmountLine
                            key={total.type.id}
                            leading={<ShiftTypeDot color={total.type.color} size={8} />}
                            label={t('calendar.summary.typeTotal', {
                                name: total.type.name,
                                count: total.entryCount,
                            })}
                            value={formatMinutes(total.minutes)}
                            valueColor="text"
                        />
                    ))}
                </AmountGroup>
            </ListSection>
        </Section>
    );
};
