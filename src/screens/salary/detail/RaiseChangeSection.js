import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../components/AmountGroup';
import { AmountLine } from '../../../components/AmountLine';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { PREMIUM_FEATURES } from '../../../domain/freeLimits';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { formatMonth } from '../../../utils/dateFormat';
import { formatMoney } from '../../../utils/numberFormat';
import { ChangeLine } from './ChangeLine';

export const RaiseChangeSection = ({ change }) => {
    const { t } = useTranslation();
    const { openPaywall } = usePremiumGate();
    const title = t('salary.change.fromBeforeRaise');
    const month = formatMonth(change.baseMonth);

    if (change.isLocked) {
        return (
            <ListSection title={title}>
                <ListRow
                    icon="lock-outline"
                    title={t('salary.locked.title', { month })}
                    subtitle={t('salary.locked.comparison')}
                    onPress={() => openPaywall(PREMIUM_FEATURES.SALARY_HISTORY)}
                />
            </ListSection>
        );
    }
    return (
        <ListSection title={title}>
            <AmountGroup>
                <AmountLine
                    label={t('salary.netOfMonth', { month })}
                    detail={t('salary.detail.beforeRaise', { month: formatMonth(change.raiseMonth) })}
                    value={formatMoney(change.baseNetKurus)}
                />
            </AmountGroup>
            <AmountGroup>
                <ChangeLine emphasis="strong" label={t('salary.detail.netChange')} change={change} />
            </AmountGroup>
        </ListSection>
    );
};
