import { addMonths } from '../../utils/dates';
import { isReferenceValue, listDutyValueGroups } from '../pay/dutyPay';

/** Duty is paid in arrears, so a payslip usually holds the previous month's duties. */
export const getDefaultDutyMonth = month => addMonths(month, -1);

/**
 * Reads the duty pay to expect from a calendar month's `summary`. Returns { estimateKurus, valueGroups }, or
 * { missingReason }: 'fixedPayment', 'noCoefficients', 'workScheduleUnknown' or 'noPayableHours'.
 */
export const getDutyEstimate = summary => {
    if (isReferenceValue(summary.titleGroup)) {
        return { missingReason: 'fixedPayment' };
    }
    if (summary.missingPayReason) {
        return { missingReason: summary.missingPayReason };
    }
    const valueGroups = listDutyValueGroups({ titleGroup: summary.titleGroup, ...summary.payable.hours });
    return summary.pay.netKurus > 0
        ? { estimateKurus: summary.pay.netKurus, valueGroups }
        : { missingReason: 'noPayableHours' };
};
