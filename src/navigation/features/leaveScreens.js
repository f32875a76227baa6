export const leaveScreens = [];
