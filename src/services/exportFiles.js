// The files that the app writes for sharing. They live in the cache, the only directory that react-native-share
// can hand to another app on Android.
import {
    CachesDirectoryPath,
    TemporaryDirectoryPath,
    exists,
    mkdir,
    readDir,
    unlink,
} from '@dr.pogodin/react-native-fs';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** The PDF converter writes to the temporary directory, under a name that starts with this. */
export const TEMPORARY_PDF_PREFIX = 'katsayi-pdf';

const removeIfPresent = async path => {
    if (await exists(path)) {
        await unlink(path);
    }
};

/** Returns the path for the export `fileName`, after removing any earlier file of that name. */
export const prepareExportPath = async fileName => {
    const filePath = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY);
    await removeIfPresent(filePath);
    return filePath;
};

/** Removes all exports, and whatever a failed or interrupted PDF conversion left behind. */
export const clearExportFiles = async () => {
    await removeIfPresent(EXPORT_DIRECTORY);
    const temporaryFiles = await readDir(TemporaryDirectoryPath);
    const pdfFiles = temporaryFiles.filter(file => file.name.startsWith(TEMPORARY_PDF_PREFIX));
    await Promise.all(pdfFiles.map(file => unlink(file.path)));
};
