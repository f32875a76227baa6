import { useRef } from 'react';

/** Wraps `action` so that a call is ignored while the promise of an earlier call is pending, as in a double tap. */
export const useExclusiveAction = action => {
    const isRunning = useRef(false);

    return async (...actionArguments) => {
        if (isRunning.current) {
            return;
        }
        const result = action(...actionArguments);
        if (typeof result?.then === 'function') {
            isRunning.current = true;
            await result.finally(() => {
                isRunning.current = false;
            });
        }
    };
};
