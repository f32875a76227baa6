const DATE = "GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'";

const STATEMENTS = [
    `CREATE TABLE leaves (
        id TEXT PRIMARY KEY NOT NULL,
        startDate TEXT NOT NULL CHECK (startDate ${DATE}),
        endDate TEXT NOT NULL CHECK (endDate ${DATE} AND endDate >= startDate)
    )`,
    'CREATE INDEX leaves_by_end_date ON leaves (endDate)',

    // dayCount is what was left of the previous year's entitlement on 1 January of `year`, as the user typed it.
    `CREATE TABLE leave_carryovers (
        year INTEGER PRIMARY KEY,
        dayCount INTEGER NOT NULL CHECK (dayCount >= 0)
    )`,

    // The calendar month whose duty estimate is compared with this month's duty items.
    "ALTER TABLE salary_months ADD COLUMN dutyEstimateMonth TEXT CHECK (dutyEstimateMonth GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]')",

    'ALTER TABLE settings ADD COLUMN lastBackupAt TEXT',
];

export const leavesAndBackup = STATEMENTS.map(sql => ({ sql }));
