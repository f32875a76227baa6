import shiftTypes from '../../data/shiftTypes.json';
import { buildInsertCommand } from '../commands';

const DATE = "GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'";
const MONTH = "GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]'";
const TIME = "GLOB '[0-2][0-9]:[0-5][0-9]'";

const SHIFT_ENTRY_COLUMNS = `
        id TEXT PRIMARY KEY NOT NULL,
        date TEXT NOT NULL CHECK (date ${DATE}),
        start TEXT NOT NULL CHECK (start ${TIME}),
        "end" TEXT NOT NULL CHECK ("end" ${TIME}),
        typeId TEXT NOT NULL REFERENCES shift_types (id),
        note TEXT,
        patternRunId TEXT REFERENCES pattern_runs (id) ON DELETE CASCADE`;

const STATEMENTS = [
    `CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        profession TEXT CHECK (profession IN ('teacher', 'health', 'police', 'admin')),
        disclaimerAccepted INTEGER NOT NULL DEFAULT 0 CHECK (disclaimerAccepted IN (0, 1)),
        fullName TEXT,
        title TEXT,
        institution TEXT,
        unit TEXT,
        registryNo TEXT,
        address TEXT,
        educationLevel TEXT CHECK (educationLevel IN ('associate', 'bachelor', 'master', 'doctorate')),
        titleGroup TEXT,
        taxBracket INTEGER CHECK (taxBracket BETWEEN 1 AND 5),
        serviceStartDate TEXT CHECK (serviceStartDate ${DATE}),
        allowanceGrade TEXT,
        isContractStaff INTEGER NOT NULL DEFAULT 0 CHECK (isContractStaff IN (0, 1)),
        isHighRiskUnit INTEGER NOT NULL DEFAULT 0 CHECK (isHighRiskUnit IN (0, 1)),
        workSchedule TEXT CHECK (workSchedule IN ('daytime', 'rotating')),
        premiumActive INTEGER NOT NULL DEFAULT 0 CHECK (premiumActive IN (0, 1)),
        premiumExpiresAt TEXT,
        premiumProductId TEXT
    )`,
    'INSERT INTO settings (id) VALUES (1)',

    `CREATE TABLE saved_calculations (
        id TEXT PRIMARY KEY NOT NULL,
        type TEXT NOT NULL CHECK (type IN ('extraLesson', 'duty', 'travel', 'raise', 'overtime', 'leave')),
        title TEXT NOT NULL,
        inputsJson TEXT NOT NULL,
        resultJson TEXT NOT NULL,
        createdAt TEXT NOT NULL
    )`,
    'CREATE INDEX saved_calculations_by_created_at ON saved_calculations (createdAt)',

    `CREATE TABLE overtime_entries (
        id TEXT PRIMARY KEY NOT NULL,
        date TEXT NOT NULL CHECK (date ${DATE}),
        durationMinutes INTEGER NOT NULL CHECK (durationMinutes BETWEEN 1 AND 1440),
        note TEXT,
        hourlyRateKurus INTEGER NOT NULL CHECK (hourlyRateKurus > 0)
    )`,
    'CREATE INDEX overtime_entries_by_date ON overtime_entries (date)',

    `CREATE TABLE shift_types (
        id TEXT PRIMARY KEY NOT NULL,
        name TEXT NOT NULL,
        color TEXT NOT NULL,
        countsAs TEXT NOT NULL CHECK (countsAs IN ('duty', 'onCall', 'shift', 'schoolDuty', 'none')),
        defaultStart TEXT NOT NULL CHECK (defaultStart ${TIME}),
        defaultEnd TEXT NOT NULL CHECK (defaultEnd ${TIME}),
        isArchived INTEGER NOT NULL DEFAULT 0 CHECK (isArchived IN (0, 1)),
        sortIndex INTEGER NOT NULL
    )`,

    // sequenceNumber orders the runs without relying on the phone's clock.
    `CREATE TABLE pattern_runs (
        id TEXT PRIMARY KEY NOT NULL,
        sequenceNumber INTEGER NOT NULL UNIQUE,
        patternKey TEXT NOT NULL,
        cycleJson TEXT NOT NULL,
        startDate TEXT NOT NULL CHECK (startDate ${DATE}),
        endDate TEXT NOT NULL CHECK (endDate ${DATE} AND endDate >= startDate),
        createdAt TEXT NOT NULL
    )`,

    `CREATE TABLE shift_entries (${SHIFT_ENTRY_COLUMNS})`,
    'CREATE INDEX shift_entries_by_date ON shift_entries (date, start)',
    'CREATE INDEX shift_entries_by_type ON shift_entries (typeId)',
    'CREATE INDEX shift_entries_by_pattern_run ON shift_entries (patternRunId)',

    // Entries that a pattern run replaced, kept whole so that undoing the run restores them.
    `CREATE TABLE replaced_shift_entries (${SHIFT_ENTRY_COLUMNS},
        replacedByRunId TEXT NOT NULL REFERENCES pattern_runs (id) ON DELETE CASCADE
    )`,
    'CREATE INDEX replaced_shift_entries_by_replacing_run ON replaced_shift_entries (replacedByRunId)',

    `CREATE TABLE salary_months (
        id TEXT PRIMARY KEY NOT NULL,
        month TEXT NOT NULL UNIQUE CHECK (month ${MONTH}),
        netKurus INTEGER NOT NULL CHECK (netKurus >= 0),
        isRaiseMonth INTEGER NOT NULL DEFAULT 0 CHECK (isRaiseMonth IN (0, 1)),
        createdAt TEXT NOT NULL
    )`,

    `CREATE TABLE salary_items (
        id TEXT PRIMARY KEY NOT NULL,
        monthId TEXT NOT NULL REFERENCES salary_months (id) ON DELETE CASCADE,
        kind TEXT NOT NULL CHECK (kind IN ('extraLesson', 'duty', 'revolvingFund', 'deduction', 'other')),
        label TEXT,
        amountKurus INTEGER NOT NULL CHECK (amountKurus >= 0),
        sortIndex INTEGER NOT NULL
    )`,
    'CREATE INDEX salary_items_by_month ON salary_items (monthId, sortIndex)',

    `CREATE TABLE petition_drafts (
        id TEXT PRIMARY KEY NOT NULL,
        templateId TEXT NOT NULL,
        valuesJson TEXT NOT NULL,
        updatedAt TEXT NOT NULL
    )`,
    'CREATE INDEX petition_drafts_by_updated_at ON petition_drafts (updatedAt)',
];

export const initialSchema = [
    ...STATEMENTS.map(sql => ({ sql })),
    ...Object.values(shiftTypes).map(({ id, name, color, countsAs, defaultStart, defaultEnd }, sortIndex) =>
        buildInsertCommand('shift_types', { id, name, color, countsAs, defaultStart, defaultEnd, sortIndex }),
    ),
];
