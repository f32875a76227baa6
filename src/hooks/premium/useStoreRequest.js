import { useState } from 'react';
import { usePremium } from '../../context/PremiumContext';
import { BillingError } from '../../domain/billing';
import { useExclusiveAction } from '../useExclusiveAction';

/**
 * Runs one purchase or restore at a time; `activeRequest` is 'purchase', 'restore' or null. onProblem receives a
 * key of premium.notices: offline, timeout, purchaseRefused, restoreRefused, nothingToRestore or saveFailed.
 * Cancelling is not a problem, and usePremium reports a pending payment.
 */
export const useStoreRequest = ({ onProblem, onRestored }) => {
    const { subscriptionClient } = usePremium();
    const [activeRequest, setActiveRequest] = useState(null);

    const runRequest = useExclusiveAction(async (request, callStore) => {
        setActiveRequest(request);
        try {
            await callStore();
        } catch (error) {
            if (!(error instanceof BillingError)) {
                onProblem('saveFailed');
            } else if (error.type !== 'cancelled') {
                onProblem(error.type === 'refused' ? `${request}Refused` : error.type);
            }
        } finally {
            setActiveRequest(null);
        }
    });

    return {
        activeRequest,
        purchase: productId => runRequest('purchase', () => subscriptionClient.purchase(productId)),
        restore: () =>
            runRequest('restore', async () => {
                const status = await subscriptionClient.restore();
                if (status.active) {
                    onRestored?.();
                } else if (!status.pending) {
                    onProblem('nothingToRestore');
                }
            }),
    };
};
