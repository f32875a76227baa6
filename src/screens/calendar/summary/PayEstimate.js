import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/InlineAlert';
import { OutdatedBanner } from '../../../components/pay/OutdatedBanner';
import { PayBreakdown } from '../../../components/pay/PayBreakdown';
import { PeriodFootnote } from '../../../components/pay/PeriodFootnote';
import { SchoolDutyNotice } from '../../../components/pay/SchoolDutyNotice';
import { ROUTES } from '../../../config/routes';
import { isReferenceValue, listDutyValueGroups } from '../../../domain/pay/dutyPay';
import { formatMinutes } from '../../../utils/numberFormat';

// Says why the payable hours differ from the entered ones.
const buildExplanation = (t, { payable, minutesByCountsAs, titleGroup }) => {
    const { workSchedule, overlapMinutes, shortOnCallMinutes } = payable;
    return [
        isReferenceValue(titleGroup) && t('calculators.notes.police'),
        workSchedule === 'daytime' && minutesByCountsAs.shift > 0 && t('calendar.summary.unpaidShifts'),
        overlapMinutes > 0 && t('calendar.summary.overlap', { duration: formatMinutes(overlapMinutes) }),
        shortOnCallMinutes > 0 &&
            t('calendar.summary.shortOnCall', { duration: formatMinutes(shortOnCallMinutes) }),
        minutesByCountsAs.schoolDuty > 0 && t('calendar.summary.schoolDuty'),
    ]
        .filter(Boolean)
        .join(' ');
};

/** Renders sibling sections for a ScreenLayout. */
export const PayEstimate = ({ month, summary }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { titleGroup, hasPayableHours, payable, pay } = summary;
    const explanation = buildExplanation(t, summary);

    if (!hasPayableHours) {
        const message = isReferenceValue(titleGroup)
            ? t('calendar.summary.policeFixedPay')
            : `${t('calendar.summary.noPayableHours')} ${explanation}`.trim();
        return <InlineAlert tone="neutral" message={message} />;
    }

    const valueGroups = listDutyValueGroups({ titleGroup, ...payable.hours });
    const openCalculator = () => navigation.navigate(ROUTES.DUTY_CALCULATOR, { month, hours: payable.hours });

    return (
        <>
            <OutdatedBanner month={month} valueGroups={valueGroups} />
            <SchoolDutyNotice month={month} pay={pay} />
            <PayBreakdown
                pay={pay}
                title={t('calendar.summary.payTitle')}
                action={{ label: t('calendar.summary.openCalculator'), onPress: openCalculator }}
                totalLabel={isReferenceValue(titleGroup) ? t('calculators.referenceValue') : undefined}
                note={explanation}
            />
            <PeriodFootnote month={month} valueGroups={valueGroups} />
        </>
    );
};
