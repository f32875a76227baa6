import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, releaseSecureAccess } from '@react-native-documents/picker';
import { clearExportFiles, prepareExportPath } from './exportFiles';

const writeExportFile = async (fileName, text) => {
    const filePath = await prepareExportPath(fileName);
    await writeFile(filePath, text, 'utf8');
    return filePath;
};

const readPickedFile = async uri => {
    // iOS gives a percent-encoded file URL, which readFile does not decode. Android's content URI must stay encoded.
    const path = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
    try {
        return await readFile(path, 'utf8');
    } finally {
        await releaseSecureAccess([uri]);
    }
};

/** Resolves to null when the user cancels. readText can be called once. byteCount is 0 if the provider omits it. */
const pickFile = async () => {
    try {
        // Open mode reads the file where it is, so the app never holds a copy. There is no type filter, because
        // messaging apps and cloud drives often store JSON under a generic type.
        const [{ uri, size }] = await pick({ mode: 'open' });
        return { byteCount: size ?? 0, readText: () => readPickedFile(uri) };
    } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
            return null;
        }
        throw error;
    }
};

export const fileSystem = { writeExportFile, clearExportFiles, pickFile };
