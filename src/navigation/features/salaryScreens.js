export const salaryScreens = [];
