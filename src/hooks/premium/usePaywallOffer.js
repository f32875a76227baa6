import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUERY_SCOPES } from '../../config/queryClient';
import { usePremium } from '../../context/PremiumContext';
import { useShowToast } from '../../context/ToastContext';
import { YEARLY_PRODUCT_ID } from '../../domain/billing';
import { useStoreRequest } from './useStoreRequest';

/**
 * The state and actions of the Paywall for a user without premium. `problem` is null or a value from
 * useStoreRequest. `selectedProduct` is undefined until the store has returned a product.
 */
export const usePaywallOffer = () => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const { subscriptionClient, isPurchasePending } = usePremium();
    const [selectedProductId, selectProduct] = useState(YEARLY_PRODUCT_ID);
    const [problem, setProblem] = useState(null);

    const showOfflineToast = () => showToast({ message: t('premium.notices.offline'), tone: 'danger' });
    const storeRequest = useStoreRequest({
        onProblem: type => (type === 'offline' ? showOfflineToast() : setProblem(type)),
    });

    // Nothing is cached, because prices and trial eligibility change outside the app.
    const productsQuery = useQuery({
        queryKey: [QUERY_SCOPES.BILLING],
        queryFn: subscriptionClient.getProducts,
        gcTime: 0,
    });
    const products = productsQuery.data ?? [];
    const selectedProduct = products.find(product => product.productId === selectedProductId) ?? products[0];

    const reloadProducts = async () => {
        const { error } = await productsQuery.refetch();
        if (error?.type === 'offline') {
            showOfflineToast();
        }
    };

    return {
        products,
        selectedProduct,
        isLoadingProducts: productsQuery.isFetching,
        productsError: productsQuery.error,
        activeRequest: storeRequest.activeRequest,
        isPurchasePending,
        problem,
        selectProduct,
        reloadProducts,

        /** Without a product it only loads the products again, so nobody buys before seeing the price. */
        buy: () => {
            setProblem(null);
            return selectedProduct ? storeRequest.purchase(selectedProduct.productId) : reloadProducts();
        },

        restore: () => {
            setProblem(null);
            return storeRequest.restore();
        },
    };
};
