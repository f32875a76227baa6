import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height that the system bar and the keyboard cover at the bottom of the window. */
export const useBottomInset = () => {
    const { bottom } = useSafeAreaInsets();
    const [keyboardHeight, setKeyboardHeight] = useState(0);

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', event => setKeyboardHeight(event.endCoordinates.height)),
            Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }, []);

    // Android reports the keyboard without the navigation bar; iOS includes the home indicator.
    return Platform.OS === 'android' ? keyboardHeight + bottom : Math.max(keyboardHeight, bottom);
};
