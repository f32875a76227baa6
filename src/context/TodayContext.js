import { createContext, useContext, useEffect, useState } from 'react';
import { toDateString } from '../utils/dates';
import { subscribeToForeground } from './foreground';
import { useServices } from './ServicesContext';

const TodayContext = createContext(null);
const HourContext = createContext(null);

/** Provides the local date and hour, read again whenever the app returns to the foreground. */
export const TodayProvider = ({ children }) => {
    const { clock } = useServices();
    const [now, setNow] = useState(() => clock.now());

    useEffect(() => subscribeToForeground(() => setNow(clock.now())), [clock]);

    return (
        <TodayContext value={toDateString(now)}>
            <HourContext value={now.getHours()}>{children}</HourContext>
        </TodayContext>
    );
};

export const useToday = () => useContext(TodayContext);

export const useCurrentHour = () => useContext(HourContext);
