// Stands in for @dr.pogodin/react-native-fs in the adapter tests. Where the platforms differ, it follows the
// stricter one: moveFile refuses an existing destination (iOS), and unlink refuses a missing path (both).
export const CachesDirectoryPath = '/app/Library/Caches';
export const LibraryDirectoryPath = '/app/Library';
export const TemporaryDirectoryPath = '/app/tmp';

/** Maps paths to file contents. */
export const files = new Map();
const directories = new Set();

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
const removeScheme = path => path.replace(/^file:\/\//, '');

export const exists = async path => files.has(path) || directories.has(path);

const assertExists = async path => {
    if (!(await exists(path))) {
        throw new Error(`ENOENT: ${path}`);
    }
};

export const mkdir = jest.fn(async path => {
    directories.add(path);
});

export const writeFile = async (path, text) => {
    await assertExists(getParentPath(path));
    files.set(path, text);
};

export const readFile = async path => {
    await assertExists(removeScheme(path));
    return files.get(removeScheme(path));
};

export const readDir = async directory =>
    [...files.keys()]
        .filter(path => getParentPath(path) === directory)
        .map(path => ({ path, name: path.slice(directory.length + 1) }));

export const unlink = async path => {
    await assertExists(path);
    directories.delete(path);
    [...files.keys()]
        .filter(filePath => filePath === path || filePath.startsWith(`${path}/`))
        .forEach(filePath => files.delete(filePath));
};

export const moveFile = async (sourcePath, destinationPath) => {
    if (await exists(destinationPath)) {
        throw new Error(`EEXIST: ${destinationPath}`);
    }
    await writeFile(destinationPath, await readFile(sourcePath));
    files.delete(sourcePath);
};

export const resetFileSystem = () => {
    files.clear();
    directories.clear();
    mkdir.mockClear();
};
