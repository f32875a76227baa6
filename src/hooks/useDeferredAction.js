import { useRef } from 'react';

/**
 * Holds an action until a sheet has closed, because iOS cannot leave the screen or open a system dialog under a
 * modal. Call deferAction(action) while closing the sheet, and pass runDeferredAction as its onClosed.
 */
export const useDeferredAction = () => {
    const deferredAction = useRef(null);

    const deferAction = action => {
        deferredAction.current = action;
    };

    const runDeferredAction = () => {
        const action = deferredAction.current;
        deferredAction.current = null;
        action?.();
    };

    return { deferAction, runDeferredAction };
};
