// A layer of src/ may import only the layers listed after it.
const LAYERS = [
    'navigation',
    'screens',
    'components',
    'hooks',
    'context',
    'database',
    'documents',
    'domain',
    'data',
];
const BASE_DIRECTORIES = ['theme', 'locales', 'config', 'utils'];
const PURE_LAYERS = ['documents', 'domain'];

const restrictImports = (forbiddenDirectories, forbiddenPackages = []) => ({
    'no-restricted-imports': [
        'error',
        {
            paths: [
                { name: 'date-fns', message: 'Import one function at a time, such as date-fns/addDays.' },
                ...forbiddenPackages.map(name => ({ name, message: 'This layer must stay free of React.' })),
            ],
            patterns: [
                {
                    group: [...forbiddenDirectories, 'services', 'dev'].map(name => `../**/${name}/**`),
                    message: 'Imports point down the layer list in docs/architecture.md.',
                },
            ],
        },
    ],
});

const layerOverrides = LAYERS.map((layer, index) => ({
    files: [`src/${layer}/**`],
    excludedFiles: ['*.test.js'],
    rules: restrictImports(
        LAYERS.slice(0, index),
        PURE_LAYERS.includes(layer) ? ['react', 'react-native'] : [],
    ),
}));

// Node and Chromium have these and Hermes does not, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes does not provide this on both platforms.';
const MISSING_METHODS = ['toSorted', 'toReversed', 'toSpliced', 'formatToParts', 'isWellFormed'];
const MISSING_STATICS = [
    ['Object', 'groupBy'],
    ['Map', 'groupBy'],
    ['Array', 'fromAsync'],
    ['Promise', 'withResolvers'],
    ['Intl', 'PluralRules'],
    ['Intl', 'ListFormat'],
    ['Intl', 'RelativeTimeFormat'],
    ['Intl', 'Segmenter'],
];

module.exports = {
    root: true,
    extends: '@react-native',
    env: { es2022: true },
    ignorePatterns: ['build/', 'coverage/', '/screenshots/', 'test-results/', 'android/', 'ios/', '!.*.js'],
    rules: {
        'no-unused-vars': ['error', { ignoreRestSiblings: true }],
        'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
    overrides: [
        { files: ['specs/*.js'], parser: 'hermes-eslint' },
        { files: ['dev/**', 'e2e/**', 'benchmark/**'], env: { browser: true, node: true } },
        { files: ['scripts/**', '*.config.js'], env: { node: true } },
        { files: ['__tests__/**', '*.test.js'], env: { jest: true, node: true } },
        {
            files: ['src/**'],
            excludedFiles: ['*.test.js'],
            rules: {
                'no-restricted-globals': [
                    'error',
                    ...['structuredClone', 'crypto', 'TextDecoder'].map(name => ({
                        name,
                        message: HERMES_MESSAGE,
                    })),
                ],
                'no-restricted-properties': [
                    'error',
                    ...MISSING_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
                    ...MISSING_STATICS.map(([object, property]) => ({
                        object,
                        property,
                        message: HERMES_MESSAGE,
                    })),
                    ...['toLocaleUpperCase', 'toLocaleLowerCase'].map(property => ({
                        property,
                        message: 'Use src/utils/turkishText.js, which does not depend on locale data.',
                    })),
                ],
            },
        },
        ...layerOverrides,
        {
            files: BASE_DIRECTORIES.map(directory => `src/${directory}/**`),
            excludedFiles: ['*.test.js'],
            rules: restrictImports(LAYERS),
        },
    ],
};
