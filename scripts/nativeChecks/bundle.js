const fs = require('node:fs');
const path = require('node:path');
const {
    assertEmpty,
    createOutputDirectory,
    readText,
    resolvePath,
    runCommand,
    runReactNative,
} = require('./project');

const MAX_BUNDLE_BYTES = 4_200_000;
const DEVELOPMENT_DIRECTORIES = [
    'dev',
    '__tests__',
    'e2e',
    'node_modules/sql.js',
    'node_modules/react-native-web',
];
const HERMESC_PATHS = {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

const formatSize = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const buildBundle = (platform, bundlePath, sourceMapPath) =>
    runReactNative([
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=true',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
    ]);

const assertNoDevelopmentSources = sourceMapPath => {
    const { sources } = JSON.parse(readText(sourceMapPath));
    if (!sources.includes(resolvePath('index.js'))) {
        throw new Error(`Expected ${sourceMapPath} to list index.js by its absolute path`);
    }
    const prefixes = DEVELOPMENT_DIRECTORIES.map(directory => resolvePath(directory) + path.sep);
    assertEmpty(
        sources.filter(source => prefixes.some(prefix => source.startsWith(prefix))),
        'The release bundle contains development files',
    );
};

const compileBytecode = (bundlePath, bytecodePath) => {
    const hermescPath = resolvePath('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
    runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
};

/** Builds the release bundle of `platform`, checks its contents and size, and compiles it with hermesc. */
const checkBundle = platform => {
    const outputDirectory = createOutputDirectory(`bundle-${platform}`);
    const bundlePath = path.join(outputDirectory, 'main.jsbundle');
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = path.join(outputDirectory, 'main.hbc');

    buildBundle(platform, bundlePath, sourceMapPath);
    assertNoDevelopmentSources(sourceMapPath);
    const byteCount = fs.statSync(bundlePath).size;
    if (byteCount > MAX_BUNDLE_BYTES) {
        throw new Error(`The bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
    }
    compileBytecode(bundlePath, bytecodePath);
    return `${formatSize(byteCount)} minified, ${formatSize(fs.statSync(bytecodePath).size)} of bytecode`;
};

module.exports = { checkBundle };
