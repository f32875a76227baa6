import { translate } from '../../locales/i18n';
import { getYear } from '../../utils/dates';

/** Returns the inputs of the annual leave petition. Without charges, the leave's own year is the balance year. */
export const buildLeavePetitionValues = ({ leave, yearCharges, chargedDayCount, returnDate }) => {
    const years =
        yearCharges.length > 0 ? yearCharges.map(charge => charge.year) : [getYear(leave.startDate)];
    return {
        leaveYear: years.join(translate('leave.yearSeparator')),
        startDate: leave.startDate,
        dayCount: String(chargedDayCount),
        returnDate,
    };
};
