import fc from 'fast-check';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// Property tests use one fixed seed, so a failure is reproducible.
fc.configureGlobal({ seed: 657, numRuns: 200 });
