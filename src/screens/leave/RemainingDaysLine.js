import { useTranslation } from 'react-i18next';
import { AmountLine } from '../../components/AmountLine';
import { formatDayCount } from './formatDayCount';

/** A negative `dayCount` is shown as an excess, with its own label. */
export const RemainingDaysLine = ({ label, dayCount }) => {
    const { t } = useTranslation();
    const isExceeded = dayCount < 0;
    return (
        <AmountLine
            emphasis="total"
            label={isExceeded ? t('leave.balance.exceeded') : label}
            value={formatDayCount(Math.abs(dayCount))}
            valueColor={isExceeded ? 'warning' : 'accent'}
        />
    );
};
