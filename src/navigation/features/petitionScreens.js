export const petitionScreens = [];
