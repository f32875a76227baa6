export const buildCalculatorTables = () => ({});
