import { calculatorScreens } from './features/calculatorScreens';
import { calendarScreens } from './features/calendarScreens';
import { homeScreens } from './features/homeScreens';
import { leaveScreens } from './features/leaveScreens';
import { patternScreens } from './features/patternScreens';
import { petitionScreens } from './features/petitionScreens';
import { salaryScreens } from './features/salaryScreens';
import { settingsScreens } from './features/settingsScreens';

// A definition is { name, component, titleKey, options }. One with tab: { labelKey, icon } is a bottom tab.
const definitions = [
    ...homeScreens,
    ...calculatorScreens,
    ...leaveScreens,
    ...calendarScreens,
    ...patternScreens,
    ...salaryScreens,
    ...petitionScreens,
    ...settingsScreens,
];

export const tabScreens = definitions.filter(definition => definition.tab);
export const stackScreens = definitions.filter(definition => !definition.tab);
