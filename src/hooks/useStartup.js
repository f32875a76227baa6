import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { QUERY_SCOPES } from '../config/queryClient';
import { useServices } from '../context/ServicesContext';
import { migrateDatabase } from '../database/schema';
import { getSettings } from '../database/settingsRepository';

/** Migrates the database and loads Settings. Returns { settings, error, retry }; `settings` is undefined until then. */
export const useStartup = () => {
    const { database, fileSystem } = useServices();

    const migration = useQuery({
        queryKey: [QUERY_SCOPES.STARTUP],
        queryFn: async () => {
            await migrateDatabase(database);
            return true;
        },
    });
    const settings = useQuery({
        queryKey: [QUERY_SCOPES.SETTINGS],
        queryFn: () => getSettings(database),
        enabled: migration.isSuccess,
    });

    useEffect(() => {
        // A failure must not block the launch; the next launch removes the files.
        fileSystem.clearExportFiles().catch(() => {});
    }, [fileSystem]);

    return {
        settings: settings.data,
        error: migration.error ?? settings.error,
        retry: migration.isError ? migration.refetch : settings.refetch,
    };
};
