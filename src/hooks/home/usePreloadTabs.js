import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ROUTES } from '../../config/routes';

const PRELOAD_INTERVAL_MS = 700;

/** Mounts the other tabs one at a time while the user stays on Home, so that each opens at once. */
export const usePreloadTabs = () => {
    const navigation = useNavigation();
    const pendingRoutes = useRef([ROUTES.CALENDAR, ROUTES.SALARY, ROUTES.PETITIONS]);

    useFocusEffect(
        useCallback(() => {
            const timers = pendingRoutes.current.map((routeName, index) =>
                setTimeout(
                    () => {
                        pendingRoutes.current = pendingRoutes.current.filter(name => name !== routeName);
                        navigation.preload(routeName);
                    },
                    (index + 1) * PRELOAD_INTERVAL_MS,
                ),
            );
            return () => timers.forEach(clearTimeout);
        }, [navigation]),
    );
};
