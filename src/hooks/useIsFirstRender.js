import { useDeferredValue } from 'react';

/** True in a component's first render, then false in an interruptible one. It postpones costly content by a frame. */
export const useIsFirstRender = () => useDeferredValue(false, true);
