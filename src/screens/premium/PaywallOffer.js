import { useTranslation } from 'react-i18next';
import { TextLink } from '../../components/TextLink';
import { usePaywallOffer } from '../../hooks/premium/usePaywallOffer';
import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { PurchaseBar } from './PurchaseBar';

export const PaywallOffer = ({ feature }) => {
    const { t } = useTranslation();
    const offer = usePaywallOffer();
    return (
        <PaywallLayout
            headline={t(`premium.headlines.${feature ?? 'general'}`)}
            introduction={t('premium.introduction')}
            footer={<PurchaseBar offer={offer} />}
        >
            <BenefitList attemptedFeature={feature} />
            <PlanPicker offer={offer} />
            <PaywallLinks>
                <TextLink label={t('premium.restore')} onPress={offer.restore} />
            </PaywallLinks>
        </PaywallLayout>
    );
};
