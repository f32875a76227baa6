export const buildSalaryTables = () => ({});
