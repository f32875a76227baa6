import { createContext, useContext, useLayoutEffect, useState } from 'react';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;

const ToastContext = createContext(null);

// A toast passes through state, so it appears after the render that requested it. By then a sheet that closes in
// the same event has unmounted its ToastHost, and the toast goes to the host that stays on screen.
export const ToastProvider = ({ children }) => {
    const [toast, setToast] = useState(null);

    useLayoutEffect(() => {
        if (toast) {
            Toast.show({
                type: 'message',
                props: toast,
                visibilityTime: toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
            });
        }
    }, [toast]);

    return <ToastContext value={setToast}>{children}</ToastContext>;
};

/** Returns showToast({ message, tone, action }). `tone` is success (default), danger or neutral; `action` is { label, onPress }. */
export const useShowToast = () => useContext(ToastContext);
