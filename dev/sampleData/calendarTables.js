export const buildCalendarTables = () => ({});
