import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListSection } from '../../../components/ListSection';
import { formatMinutes } from '../../../utils/numberFormat';

/** Shows how much of a rotating schedule's work exceeds the required hours. */
export const RotatingHoursSection = ({ payable }) => {
    const { t } = useTranslation();
    return (
        <ListSection
            title={t('calendar.summary.rotating.title')}
            note={t(
                payable.dutyMinutes > 0
                    ? 'calendar.summary.rotating.note'
                    : 'calendar.summary.rotating.belowRequired',
            )}
        >
            <AmountGroup>
                <AmountLine
                    label={t('calendar.summary.rotating.worked')}
                    value={formatMinutes(payable.workedMinutes)}
                />
                <AmountLine
                    label={t('calendar.summary.rotating.required')}
                    detail={t('calendar.summary.rotating.requiredDetail')}
                    value={formatMinutes(payable.requiredMinutes)}
                />
            </AmountGroup>
            <AmountGroup>
                <AmountLine
                    emphasis="strong"
                    label={t('calendar.summary.rotating.payable')}
                    value={formatMinutes(payable.dutyMinutes)}
                />
            </AmountGroup>
        </ListSection>
    );
};
