export const buildPetitionTables = () => ({});
