export const calculatorScreens = [];
