export const patternScreens = [];
