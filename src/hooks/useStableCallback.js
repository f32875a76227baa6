import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the newest `callback`, for the props of memoized children. */
export const useStableCallback = callback => {
    const latestCallback = useRef(callback);
    useLayoutEffect(() => {
        latestCallback.current = callback;
    });
    return useCallback((...callArguments) => latestCallback.current(...callArguments), []);
};
