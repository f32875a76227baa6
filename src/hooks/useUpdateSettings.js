import { QUERY_SCOPES } from '../config/queryClient';
import { updateSettings } from '../database/settingsRepository';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useUpdateSettings = () =>
    useDatabaseMutation([QUERY_SCOPES.SETTINGS], ({ database }, changes) =>
        updateSettings(database, changes),
    );
