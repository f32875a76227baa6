import { files, resetFileSystem } from '../../__tests__/support/nativeFileSystem';
import { createNativeError, nativeModules } from '../../__tests__/support/nativeModules';
import { fileSystem } from './fileSystem.service';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../__tests__/support/nativeFileSystem'));

const { pick, releaseSecureAccess } = nativeModules.RNDocumentPicker;

beforeEach(() => {
    jest.clearAllMocks();
    resetFileSystem();
});

describe('exports', () => {
    test('writes the file into the cache', async () => {
        const filePath = await fileSystem.writeExportFile('maas.csv', 'Şubat;1');

        expect(filePath).toBe('/app/Library/Caches/exports/maas.csv');
        expect(files.get(filePath)).toBe('Şubat;1');
    });

    test('clearing removes the exported files', async () => {
        await fileSystem.writeExportFile('maas.csv', 'Şubat;1');

        await fileSystem.clearExportFiles();

        expect([...files.keys()]).toEqual([]);
    });

    test('clearing removes the leftovers of a PDF conversion and no other temporary file', async () => {
        files.set('/app/tmp/katsayi-pdf4821.pdf', '').set('/app/tmp/other.tmp', '');

        await fileSystem.clearExportFiles();

        expect([...files.keys()]).toEqual(['/app/tmp/other.tmp']);
    });

    test('writes again after clearing', async () => {
        await fileSystem.writeExportFile('maas.csv', 'old');
        await fileSystem.clearExportFiles();

        expect(files.get(await fileSystem.writeExportFile('maas.csv', 'new'))).toBe('new');
    });
});

describe('pickFile', () => {
    test('opens the file in place, so that no copy is made', async () => {
        pick.mockResolvedValue([{ uri: 'file:///drive/yedek.json', size: 2 }]);

        await fileSystem.pickFile();

        expect(pick).toHaveBeenCalledWith(expect.objectContaining({ mode: 'open' }));
    });

    test.each([
        [2048, 2048],
        [null, 0],
    ])('reports a size of %p as %p bytes', async (size, expectedByteCount) => {
        pick.mockResolvedValue([{ uri: 'file:///drive/yedek.json', size }]);

        expect((await fileSystem.pickFile()).byteCount).toBe(expectedByteCount);
    });

    test.each([
        ['file:///drive/Katsay%C4%B1%20yedek.json', '/drive/Katsayı yedek.json'],
        ['content://documents/primary%3Ayedek.json', 'content://documents/primary%3Ayedek.json'],
    ])('reads %s from %s', async (uri, expectedPath) => {
        files.set(expectedPath, '{}');
        pick.mockResolvedValue([{ uri, size: 2 }]);

        expect(await (await fileSystem.pickFile()).readText()).toBe('{}');
    });

    test('releases access to a file that could not be read', async () => {
        pick.mockResolvedValue([{ uri: 'file:///drive/missing.json', size: 2 }]);

        await expect((await fileSystem.pickFile()).readText()).rejects.toThrow('ENOENT');
        expect(releaseSecureAccess).toHaveBeenCalledWith(['file:///drive/missing.json']);
    });

    test('resolves to null when the user cancels', async () => {
        pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

        expect(await fileSystem.pickFile()).toBeNull();
    });

    test('rejects on any other failure', async () => {
        pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

        await expect(fileSystem.pickFile()).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
    });
});
