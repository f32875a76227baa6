import fc from 'fast-check';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// Property tests use one fixed seed, so a failure is reproducible.
fc.configureGlobal({ seed: 657, numRuns: 200 });

// react-native-modal 13 uses InteractionManager whenever a sheet opens. Every other warning is printed.
const printWarning = console.warn;
console.warn = (message, ...details) => {
    if (!String(message).startsWith('InteractionManager has been deprecated')) {
        printWarning(message, ...details);
    }
};
