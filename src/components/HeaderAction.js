import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useIsFirstRender } from '../hooks/useIsFirstRender';
import { useStableCallback } from '../hooks/useStableCallback';
import { IconButton } from './IconButton';

/** Puts an icon button on the right of the screen's header for as long as it is mounted. */
export const HeaderAction = ({ icon, label, onPress }) => {
    const navigation = useNavigation();

    // A stable handler keeps a keystroke in the screen from re-rendering the navigator.
    const handlePress = useStableCallback(onPress);

    // setOptions renders the navigator again, so it waits until the screen's first frame is drawn.
    const isFirstRender = useIsFirstRender();

    useLayoutEffect(() => {
        if (isFirstRender) {
            return undefined;
        }
        const button = <IconButton icon={icon} label={label} onPress={handlePress} />;
        navigation.setOptions({ headerRight: () => button });
        return () => navigation.setOptions({ headerRight: undefined });
    }, [navigation, icon, label, handlePress, isFirstRender]);

    return null;
};
