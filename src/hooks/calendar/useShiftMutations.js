import { QUERY_SCOPES } from '../../config/queryClient';
import { deleteShiftEntry, saveShiftEntry } from '../../database/shiftRepository';
import { saveShiftType } from '../../database/shiftTypeRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

const CALENDAR_SCOPES = [QUERY_SCOPES.CALENDAR];

export const useSaveShiftEntry = () =>
    useDatabaseMutation(CALENDAR_SCOPES, ({ database }, entry) => saveShiftEntry(database, entry));

export const useDeleteShiftEntry = () =>
    useDatabaseMutation(CALENDAR_SCOPES, ({ database }, id) => deleteShiftEntry(database, id));

export const useSaveShiftType = () =>
    useDatabaseMutation(CALENDAR_SCOPES, ({ database }, type) => saveShiftType(database, type));
