import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Spinner } from '../../components/Spinner';
import { Tag } from '../../components/Tag';
import { usePremium } from '../../context/PremiumContext';
import { useSettings } from '../../context/SettingsContext';
import { useShowToast } from '../../context/ToastContext';
import { PRODUCT_PERIODS } from '../../domain/billing';
import { useManageSubscription } from '../../hooks/premium/useManageSubscription';
import { useStoreRequest } from '../../hooks/premium/useStoreRequest';
import { usePremiumGate } from '../../hooks/usePremiumGate';

export const SubscriptionSection = () => {
    const { t } = useTranslation();
    const { isPremium, isPurchasePending } = usePremium();
    const { premiumProductId } = useSettings();
    const { openPaywall } = usePremiumGate();
    const manageSubscription = useManageSubscription();
    const showToast = useShowToast();
    const { activeRequest, restore } = useStoreRequest({
        onRestored: () => showToast({ message: t('settings.premium.restored') }),
        onProblem: problem =>
            showToast({
                message: t(`premium.notices.${problem}`),
                tone: problem === 'nothingToRestore' ? 'neutral' : 'danger',
            }),
    });
    const isRestoring = activeRequest !== null;

    // The expiry is not shown, because on Android it is an estimate and not the renewal date.
    const statusText = isPremium
        ? t(`premium.plans.${PRODUCT_PERIODS[premiumProductId]}.subscription`)
        : t(isPurchasePending ? 'settings.premium.pending' : 'settings.premium.free');

    return (
        <ListSection title={t('settings.sections.subscription')}>
            <ListRow
                icon="star-four-points-outline"
                title={t('premium.title')}
                tag={isPremium && <Tag tone="success" label={t('settings.premium.active')} />}
                subtitle={statusText}
                onPress={() => openPaywall()}
            />
            {/* Shown without premium too: a subscription on hold after a failed payment is managed there. */}
            <ListRow
                icon="credit-card-outline"
                title={t('premium.manage')}
                trailingIcon="open-in-new"
                onPress={manageSubscription}
            />
            <ListRow
                icon="restore"
                title={t('premium.restore')}
                aria-busy={isRestoring}
                trailing={isRestoring && <Spinner aria-hidden />}
                trailingIcon={null}
                onPress={restore}
            />
        </ListSection>
    );
};
