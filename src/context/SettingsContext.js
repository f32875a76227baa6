import { createContext, useContext } from 'react';

export const SettingsContext = createContext(null);

/** Returns the Settings row. It is loaded before any screen renders. */
export const useSettings = () => useContext(SettingsContext);
