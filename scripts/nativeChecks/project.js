// File and process helpers for the checks. Relative paths start at the project root.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const resolvePath = (...segments) => path.resolve(ROOT_DIRECTORY, ...segments);

const readText = filePath => fs.readFileSync(resolvePath(filePath), 'utf8');

/** Lists the absolute paths below `directory` that match the regular expression `pattern`. */
const findFiles = (directory, pattern) =>
    fs
        .readdirSync(resolvePath(directory), { recursive: true })
        .filter(filePath => pattern.test(filePath))
        .map(filePath => resolvePath(directory, filePath));

/** Returns the empty directory build/native/<name>. */
const createOutputDirectory = name => {
    const outputDirectory = resolvePath('build/native', name);
    fs.rmSync(outputDirectory, { recursive: true, force: true });
    fs.mkdirSync(outputDirectory, { recursive: true });
    return outputDirectory;
};

/** Returns the command's stdout. On failure it throws an error whose message includes stderr. */
const runCommand = (command, commandArguments) =>
    execFileSync(command, commandArguments, {
        cwd: ROOT_DIRECTORY,
        encoding: 'utf8',
        stdio: 'pipe',
        maxBuffer: MAX_OUTPUT_BYTES,
    });

const runReactNative = commandArguments =>
    runCommand(process.execPath, [resolvePath('node_modules/react-native/cli.js'), ...commandArguments]);

let cachedConfig;

/** Returns the output of `react-native config`, which drives autolinking on both platforms. */
const getReactNativeConfig = () => (cachedConfig ??= JSON.parse(runReactNative(['config'])));

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

const assertEmpty = (items, description) => {
    if (items.length > 0) {
        throw new Error(`${description}: ${items.join(', ')}`);
    }
};

module.exports = {
    assertEmpty,
    createOutputDirectory,
    findFiles,
    getReactNativeConfig,
    listMatches,
    readText,
    resolvePath,
    runCommand,
    runReactNative,
};
