import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useReducer, useRef, useState } from 'react';
import { QUERY_SCOPES } from '../config/queryClient';
import { savePremiumStatus } from '../database/premiumRepository';
import { getRemainingPremiumMs } from '../domain/billing';
import { subscribeToForeground } from './foreground';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { createSubscriptionClient } from './subscriptionClient';

// setTimeout stores its delay in 32 bits and fires at once for a longer one, such as a yearly plan's.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const PremiumContext = createContext(null);

/** Checks the status at launch, on return to the foreground and at expiry. No screen waits for a check. */
export const PremiumProvider = ({ children }) => {
    const services = useServices();
    const queryClient = useQueryClient();
    const remainingMs = getRemainingPremiumMs(useSettings(), services.clock.now());
    const isPremium = remainingMs > 0;
    const [isPurchasePending, setIsPending] = useState(false);
    const attemptedAction = useRef(null);

    const [subscriptionClient] = useState(() =>
        createSubscriptionClient({
            billing: services.billing,
            setIsPending,
            saveStatus: async status => {
                await savePremiumStatus(services, status);
                await queryClient.invalidateQueries({ queryKey: [QUERY_SCOPES.SETTINGS] });
            },
        }),
    );

    // A new revision reads the clock again, which locks an expired subscription even when the check fails.
    const [revision, refreshStatus] = useReducer(count => count + 1, 0);

    useEffect(() => subscriptionClient.subscribe(), [subscriptionClient]);

    useEffect(() => {
        subscriptionClient.checkStatus();
    }, [subscriptionClient, revision]);

    useEffect(() => subscribeToForeground(refreshStatus), []);

    useEffect(() => {
        if (remainingMs === 0) {
            return undefined;
        }
        const timer = setTimeout(refreshStatus, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
        return () => clearTimeout(timer);
    }, [remainingMs, revision]);

    const premium = useMemo(
        () => ({ isPremium, isPurchasePending, subscriptionClient, attemptedAction }),
        [isPremium, isPurchasePending, subscriptionClient],
    );
    return <PremiumContext value={premium}>{children}</PremiumContext>;
};

/**
 * Returns { isPremium, isPurchasePending, subscriptionClient, attemptedAction }. attemptedAction is a ref to the
 * function that the open Paywall continues with. Features use usePremiumGate instead.
 */
export const usePremium = () => useContext(PremiumContext);
