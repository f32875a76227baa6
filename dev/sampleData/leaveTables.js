export const buildLeaveTables = () => ({});
