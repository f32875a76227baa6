import { translate } from '../locales/i18n';
import { formatMonth } from './dateFormat';
import { formatMoneyChange, formatPercentChange } from './numberFormat';

/** '+₺4.000 (+%10)' or 'Değişmedi'. The percentage is left out when it is null or rounds to zero. */
export const formatSalaryChange = ({ amountKurus, percent }) => {
    if (amountKurus === 0) {
        return translate('salary.change.none');
    }
    const amountText = formatMoneyChange(amountKurus);
    return percent ? `${amountText} (${formatPercentChange(percent)})` : amountText;
};

/** 'Önceki aya göre', or 'Haziran 2026 ayına göre' when months are missing between the two records. */
export const formatChangeBase = ({ baseMonth, hasGap }) =>
    translate(hasGap ? 'salary.change.fromMonth' : 'salary.change.fromPrevious', {
        month: formatMonth(baseMonth),
    });

/** Returns the colour token for a change. */
export const getChangeColor = ({ amountKurus }) => {
    if (amountKurus === 0) {
        return 'textSecondary';
    }
    return amountKurus > 0 ? 'success' : 'danger';
};
