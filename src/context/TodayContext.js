import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toDateString } from '../utils/dates';
import { useServices } from './ServicesContext';

const TodayContext = createContext(null);

/** Provides the local date, read again whenever the app returns to the foreground. */
export const TodayProvider = ({ children }) => {
    const { clock } = useServices();
    const [today, setToday] = useState(() => toDateString(clock.now()));

    useEffect(() => {
        const subscription = AppState.addEventListener('change', appState => {
            if (appState === 'active') {
                setToday(toDateString(clock.now()));
            }
        });
        return () => subscription.remove();
    }, [clock]);

    return <TodayContext value={today}>{children}</TodayContext>;
};

export const useToday = () => useContext(TodayContext);
