import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { STORE_NAME } from '../../config/store';

const NOTICE_STYLES = {
    pending: { tone: 'accent', icon: 'clock-outline' },
    timeout: { tone: 'warning', icon: 'timer-sand' },
    nothingToRestore: { tone: 'warning', icon: 'information-outline' },
};
const FAILURE_STYLE = { tone: 'danger', icon: 'alert-circle-outline' };

const StoreNotice = ({ notice }) => {
    const { t } = useTranslation();
    const message = t(`premium.notices.${notice}`);

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return <InlineAlert {...(NOTICE_STYLES[notice] ?? FAILURE_STYLE)} message={message} />;
};

const RenewalTerms = ({ product: { period, displayPrice, trialDayCount } }) => {
    const { t } = useTranslation();
    const termsKey = trialDayCount ? 'premium.trialTerms' : 'premium.regularTerms';
    const charge = t(`premium.plans.${period}.charge`, { price: displayPrice });
    return (
        <View accessible>
            <AppText variant="label" isCentered>
                {t(`${termsKey}.price`, { charge, dayCount: trialDayCount })}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
                {t(`${termsKey}.renewal`, { store: STORE_NAME })}
            </AppText>
        </View>
    );
};

/** The Buy button under the terms that it accepts. `offer` is the result of usePaywallOffer. */
export const PurchaseBar = ({ offer }) => {
    const { t } = useTranslation();
    const { selectedProduct, problem, activeRequest } = offer;
    const buyLabel = t(selectedProduct?.trialDayCount ? 'premium.startTrial' : 'premium.buy');

    // Buying the other plan while a payment is pending could start two subscriptions.
    if (offer.isPurchasePending) {
        return <StoreNotice notice="pending" />;
    }
    return (
        <>
            {problem && <StoreNotice notice={problem} />}
            {selectedProduct && <RenewalTerms product={selectedProduct} />}
            <Button
                label={activeRequest ? t(`premium.requests.${activeRequest}`) : buyLabel}
                isLoading={activeRequest !== null}
                isDisabled={offer.isLoadingProducts}
                onPress={offer.buy}
            />
        </>
    );
};
