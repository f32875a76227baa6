import { getPayProfile } from '../profile';

/** Returns the calculator `inputs` that are Profile values and differ from the Profile, or null when none does. */
export const getProfileChanges = (inputs, settings) => {
    const changedEntries = Object.entries(getPayProfile(settings))
        .filter(([name, profileValue]) => name in inputs && inputs[name] !== profileValue)
        .map(([name]) => [name, inputs[name]]);
    return changedEntries.length > 0 ? Object.fromEntries(changedEntries) : null;
};
