import { QUERY_SCOPES } from '../../config/queryClient';
import { deleteLeave, saveCarryover, saveLeave } from '../../database/leaveRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

const LEAVE_SCOPES = [QUERY_SCOPES.LEAVES, QUERY_SCOPES.CALENDAR];

export const useSaveLeave = () =>
    useDatabaseMutation(LEAVE_SCOPES, ({ database }, leave, options) => saveLeave(database, leave, options));

export const useDeleteLeave = () =>
    useDatabaseMutation(LEAVE_SCOPES, ({ database }, id) => deleteLeave(database, id));

export const useSaveCarryover = () =>
    useDatabaseMutation([QUERY_SCOPES.LEAVES], ({ database }, carryover) =>
        saveCarryover(database, carryover),
    );
