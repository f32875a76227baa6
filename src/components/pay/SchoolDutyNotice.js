import { getCoefficientSet } from '../../domain/coefficients';
import { getSchoolDutyHourLimit } from '../../domain/pay/extraLessonPay';
import { translate } from '../../locales/i18n';
import { InlineAlert } from '../InlineAlert';

/** Warns when the school duty line of `pay` has more hours than `month` can pay. */
export const SchoolDutyNotice = ({ month, pay }) => {
    const line = pay?.earnings.find(({ key }) => key === 'schoolDutyHours');
    if (!line) {
        return null;
    }
    const coefficientSet = getCoefficientSet(month);
    const limit = getSchoolDutyHourLimit(month, coefficientSet);
    const weeklyHours = coefficientSet.schoolDutyWeeklyHours;
    return (
        line.hours > limit && (
            <InlineAlert message={translate('calculators.notes.schoolDutyLimit', { weeklyHours, limit })} />
        )
    );
};
