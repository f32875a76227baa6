import { initialSchema } from './001InitialSchema';
import { leavesAndBackup } from './002LeavesAndBackup';
import { leavePlanningYear } from './003LeavePlanningYear';

// The migration at index n takes the schema from version n to n + 1. A released migration never changes.
// Each command holds one statement, because nitro-sqlite ignores any after the first.
export const MIGRATIONS = [initialSchema, leavesAndBackup, leavePlanningYear];
