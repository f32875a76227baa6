import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { IconButton } from './IconButton';

/** Puts an icon button on the right of the screen's header for as long as it is mounted. */
export const HeaderAction = ({ icon, label, onPress }) => {
    const navigation = useNavigation();

    // The header reads the newest handler from a ref, so a keystroke in the screen does not re-render the navigator.
    const latestOnPress = useRef(onPress);
    useLayoutEffect(() => {
        latestOnPress.current = onPress;
    });

    useLayoutEffect(() => {
        const button = <IconButton icon={icon} label={label} onPress={() => latestOnPress.current()} />;
        navigation.setOptions({ headerRight: () => button });
        return () => navigation.setOptions({ headerRight: undefined });
    }, [navigation, icon, label]);

    return null;
};
