import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { getCoefficientSet } from '../../domain/coefficients';
import { toKurus } from '../../domain/pay/arithmetic';
import { getLessonHourRates } from '../../domain/pay/extraLessonPay';
import { getPayProfile } from '../../domain/profile';
import { useOvertimeMonth } from '../calculators/useOvertime';
import { useLeaveBalance } from '../leave/useLeaveBalance';
import { getMonth } from '../../utils/dates';
import { formatMinutes, formatMoney } from '../../utils/numberFormat';

/** Returns the user's own figure for each tool that has one, such as the hourly rate or the leave days left. */
export const useToolDetails = () => {
    const { t } = useTranslation();
    const month = getMonth(useToday());
    const settings = useSettings();
    const { educationLevel, titleGroup, allowanceGrade } = getPayProfile(settings);
    const coefficientSet = getCoefficientSet(month);
    const { data: overtime } = useOvertimeMonth(month);
    const { data: leaveBalance } = useLeaveBalance();

    const formatRate = (key, rate) => t(`home.toolDetails.${key}`, { amount: formatMoney(toKurus(rate)) });
    const details = {};

    if (coefficientSet) {
        details.extraLesson = formatRate(
            'hourRate',
            getLessonHourRates(educationLevel, coefficientSet).dayHours,
        );
        details.duty = formatRate('hourRate', coefficientSet.dutyHourRates[titleGroup]);
        details.travel = formatRate('dailyAllowance', coefficientSet.dailyAllowance[allowanceGrade]);
    }
    if (overtime?.totalMinutes > 0) {
        details.overtime = t('home.toolDetails.monthHours', {
            duration: formatMinutes(overtime.totalMinutes),
        });
    }
    // A teacher's annual leave is the school holidays.
    if (leaveBalance?.entitledDayCount > 0 && settings.profession !== 'teacher') {
        const { remainingDayCount } = leaveBalance;
        const key = remainingDayCount < 0 ? 'home.toolDetails.leaveExceeded' : 'home.toolDetails.leaveLeft';
        details.leave = t(key, { count: Math.abs(remainingDayCount) });
    }
    return details;
};
