import { AppState } from 'react-native';

/** Calls `listener` whenever the app returns to the foreground. Returns the function that unsubscribes. */
export const subscribeToForeground = listener => {
    const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
            listener();
        }
    });
    return () => subscription.remove();
};
