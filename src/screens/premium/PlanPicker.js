import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { spacing } from '../../theme/tokens';
import { PlanOption } from './PlanOption';

// The height of two plans, so the screen does not shift when they arrive.
const PLANS_HEIGHT = 140;

/** The store's plans, or their loading or unavailable state. `offer` is the result of usePaywallOffer. */
export const PlanPicker = ({ offer }) => {
    const { t } = useTranslation();

    if (offer.isLoadingProducts) {
        return (
            <Card style={styles.placeholder}>
                <LoadingState message={t('premium.products.loading')} />
            </Card>
        );
    }
    if (offer.products.length === 0) {
        const cause = offer.productsError?.type === 'offline' ? 'offline' : 'unavailable';
        return (
            <Card style={[styles.placeholder, styles.failure]}>
                <AppText variant="bodyStrong" isCentered>
                    {t('premium.products.failed')}
                </AppText>
                <AppText variant="secondary" color="textSecondary" isCentered>
                    {t(`premium.products.${cause}`)}
                </AppText>
                <Button
                    variant="plain"
                    icon="refresh"
                    label={t('actions.retry')}
                    onPress={offer.reloadProducts}
                />
            </Card>
        );
    }
    return (
        <View role="radiogroup" aria-label={t('premium.products.label')} style={styles.plans}>
            {offer.products.map(product => (
                <PlanOption
                    key={product.productId}
                    product={product}
                    isSelected={product === offer.selectedProduct}
                    isDisabled={offer.activeRequest !== null}
                    onPress={() => offer.selectProduct(product.productId)}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    plans: { gap: spacing.sm },
    placeholder: { minHeight: PLANS_HEIGHT, justifyContent: 'center' },
    failure: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.sm },
});
