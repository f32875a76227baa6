import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { open } from 'react-native-nitro-sqlite';

const DATABASE_NAME = 'katsayi.sqlite';
const DATABASE_DIRECTORY_NAME = 'database';

// Flagging the directory also covers the journal file. Info.plist points the library at Application Support.
// On Android, the manifest excludes all app data from backup.
const excludeFromICloudBackup = () =>
    mkdir(`${LibraryDirectoryPath}/Application Support/${DATABASE_DIRECTORY_NAME}`, {
        NSURLIsExcludedFromBackupKey: true,
    });

const openConnection = async () => {
    if (Platform.OS === 'ios') {
        await excludeFromICloudBackup();
    }
    const connection = open({ name: DATABASE_NAME, location: DATABASE_DIRECTORY_NAME });
    try {
        await connection.executeAsync('PRAGMA foreign_keys = ON');
        // Overwrites deleted rows, so that "delete" leaves nothing readable in the file.
        await connection.executeAsync('PRAGMA secure_delete = ON');
        // A large statement spills its journal to a temporary file, for which SQLite may find no directory on Android.
        await connection.executeAsync('PRAGMA temp_store = MEMORY');
    } catch (error) {
        // The library refuses to open a name that is still open, which would fail every retry.
        connection.close();
        throw error;
    }
    return connection;
};

// In a batch, the library reads `params: []` as zero parameter sets and skips the statement.
const toBatchCommand = ({ sql, parameters }) =>
    parameters?.length > 0 ? { query: sql, params: parameters } : { query: sql };

/** Returns the database service. It opens on first use, and the call after a failed open tries again. */
export const createDatabase = () => {
    let connectionPromise = null;

    const getConnection = () => {
        connectionPromise ??= openConnection().catch(error => {
            connectionPromise = null;
            throw error;
        });
        return connectionPromise;
    };

    return {
        execute: async (sql, parameters) => {
            const connection = await getConnection();
            const { rows, rowsAffected } = await connection.executeAsync(sql, parameters);
            return { rows: rows._array, rowsAffected };
        },
        executeBatch: async commands => {
            const connection = await getConnection();
            await connection.executeBatchAsync(commands.map(toBatchCommand));
        },
    };
};
