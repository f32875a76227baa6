import { buildCalculatorTables } from './calculatorTables';
import { buildCalendarTables } from './calendarTables';
import { buildLeaveTables } from './leaveTables';
import { buildPetitionTables } from './petitionTables';
import { SAMPLE_PROFILES } from './profiles';
import { buildSalaryTables } from './salaryTables';

const TABLE_BUILDERS = [
    buildCalculatorTables,
    buildCalendarTables,
    buildLeaveTables,
    buildSalaryTables,
    buildPetitionTables,
];

/** Returns the { settings, tables } of a made-up user of `profession`, with records around `today`. */
export const buildSampleData = ({ profession, today, createId }) => ({
    settings: { profession, ...SAMPLE_PROFILES[profession] },
    tables: Object.assign(
        {},
        ...TABLE_BUILDERS.map(buildTables => buildTables({ profession, today, createId })),
    ),
});
