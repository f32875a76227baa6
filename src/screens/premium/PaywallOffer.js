import { useTranslation } from 'react-i18next';
import { TextLink } from '../../components/TextLink';
import { usePaywallOffer } from '../../hooks/premium/usePaywallOffer';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { PurchaseBar } from './PurchaseBar';

export const PaywallOffer = ({ feature }) => {
    const { t } = useTranslation();
    const offer = usePaywallOffer();
    return (
        <PaywallLayout
            feature={feature}
            headline={t(`premium.headlines.${feature ?? 'general'}`)}
            introduction={t('premium.introduction')}
            footer={<PurchaseBar offer={offer} />}
        >
            <PlanPicker offer={offer} />
            <PaywallLinks>
                <TextLink label={t('premium.restore')} onPress={offer.restore} />
            </PaywallLinks>
        </PaywallLayout>
    );
};
