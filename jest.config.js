const TRANSPILED_PACKAGES = [
    'react-native',
    '@react-native',
    '@react-navigation',
    'gifted-charts-core',
    'uuid',
];

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    // TEST_PLATFORM=android resolves React Native's Android modules, so Platform.OS is 'android'.
    haste: { defaultPlatform: process.env.TEST_PLATFORM ?? 'ios', platforms: ['android', 'ios', 'native'] },
    roots: ['src', 'dev', '__tests__'],
    testMatch: ['**/*.test.js'],
    testTimeout: 120000,
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['./__tests__/support/setup.js'],
    transform: { '\\.(ttf|otf)$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
};
