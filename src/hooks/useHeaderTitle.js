import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Sets the header title of the current screen, for a title that depends on its data. */
export const useHeaderTitle = title => {
    const navigation = useNavigation();
    useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
};
