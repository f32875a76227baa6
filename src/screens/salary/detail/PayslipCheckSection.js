import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { InlineAlert } from '../../../components/InlineAlert';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { OutdatedBanner } from '../../../components/pay/OutdatedBanner';
import { QueryContent } from '../../../components/QueryContent';
import { Section } from '../../../components/Section';
import { isTemplateLocked } from '../../../domain/freeLimits';
import { getTemplate } from '../../../domain/petitions/templates';
import { getDutyEstimate } from '../../../domain/salary/dutyEstimate';
import { useShiftMonth } from '../../../hooks/calendar/useShiftMonth';
import { useOpenPetition } from '../../../hooks/petitions/useOpenPetition';
import { useIsPremium } from '../../../hooks/usePremiumGate';
import { formatMonth } from '../../../utils/dateFormat';
import { formatMoney, formatMoneyChange } from '../../../utils/numberFormat';
import { getChangeColor } from '../../../utils/salaryFormat';
import { showCalendarMonth } from '../../calendar/showCalendarMonth';

const CORRECTION_TEMPLATE = getTemplate('paymentCorrection');

const getDifferenceKey = differenceKurus => {
    if (differenceKurus === 0) {
        return 'salary.payslip.equal';
    }
    return differenceKurus > 0 ? 'salary.payslip.above' : 'salary.payslip.below';
};

const PayslipCheck = ({ dutyMonth, receivedKurus, summary }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openPetition = useOpenPetition();
    const isPetitionLocked = isTemplateLocked(CORRECTION_TEMPLATE, useIsPremium());
    const { estimateKurus, valueGroups, missingReason } = getDutyEstimate(summary);
    const month = formatMonth(dutyMonth);
    const title = t('salary.payslip.title');

    if (missingReason) {
        const canFixInCalendar = ['workScheduleUnknown', 'noPayableHours'].includes(missingReason);
        const openCalendar = () => showCalendarMonth(navigation, dutyMonth);
        return (
            <Section title={title}>
                <InlineAlert
                    tone="neutral"
                    message={t(`salary.payslip.missing.${missingReason}`, { month })}
                    onPress={canFixInCalendar ? openCalendar : undefined}
                />
            </Section>
        );
    }

    const differenceKurus = receivedKurus - estimateKurus;
    // The petition gets no amount, because an estimate is no basis for a formal claim.
    const requestCorrection = () =>
        openPetition(CORRECTION_TEMPLATE.id, {
            paymentType: t('salary.payslip.paymentType'),
            paymentPeriod: month,
        });

    return (
        <>
            <ListSection title={title} note={t('salary.payslip.note')}>
                <AmountGroup>
                    <AmountLine
                        label={t('salary.payslip.estimate')}
                        detail={t('salary.payslip.estimateSource', { month })}
                        value={formatMoney(estimateKurus)}
                    />
                    <AmountLine label={t('salary.payslip.received')} value={formatMoney(receivedKurus)} />
                </AmountGroup>
                <AmountGroup>
                    <AmountLine
                        emphasis="strong"
                        label={t(getDifferenceKey(differenceKurus))}
                        value={formatMoneyChange(differenceKurus)}
                        valueColor={getChangeColor({ amountKurus: differenceKurus })}
                    />
                </AmountGroup>
                <ListRow
                    icon="file-document-edit-outline"
                    color="accent"
                    title={t('salary.payslip.petition')}
                    trailingIcon={isPetitionLocked ? 'lock-outline' : 'chevron-right'}
                    accessibilityHint={isPetitionLocked ? t('states.locked') : undefined}
                    onPress={requestCorrection}
                />
            </ListSection>
            <OutdatedBanner month={dutyMonth} valueGroups={valueGroups} />
        </>
    );
};

/** Compares the duty pay received with the calendar's estimate for dutyMonth. */
export const PayslipCheckSection = ({ dutyMonth, receivedKurus }) => (
    <QueryContent query={useShiftMonth(dutyMonth)}>
        {({ summary }) => (
            <PayslipCheck dutyMonth={dutyMonth} receivedKurus={receivedKurus} summary={summary} />
        )}
    </QueryContent>
);
