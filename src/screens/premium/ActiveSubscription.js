import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { STORE_NAME } from '../../config/store';
import { useSettings } from '../../context/SettingsContext';
import { PRODUCT_PERIODS } from '../../domain/billing';
import { useManageSubscription } from '../../hooks/premium/useManageSubscription';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';

/** Offers no plan, because Google Play would bill a second one alongside the first. */
export const ActiveSubscription = () => {
    const { t } = useTranslation();
    const { premiumProductId } = useSettings();
    const manageSubscription = useManageSubscription();
    return (
        <PaywallLayout
            headline={t('premium.active.headline')}
            introduction={t('premium.active.introduction')}
            footer={<Button label={t('premium.manage')} icon="open-in-new" onPress={manageSubscription} />}
        >
            <InlineAlert
                tone="success"
                icon="check-circle-outline"
                title={t(`premium.plans.${PRODUCT_PERIODS[premiumProductId]}.subscription`)}
                message={t('premium.active.renewal', { store: STORE_NAME })}
            />
            <PaywallLinks />
        </PaywallLayout>
    );
};
