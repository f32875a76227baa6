// Registers mocks of the libraries' native modules, so that an adapter test runs the libraries' real JavaScript.
// Import this file before the adapter: most libraries look their module up when they load.
import { NativeModules, Platform } from 'react-native';

const createPickerModule = () => ({ open: jest.fn(), dismiss: jest.fn(async () => false) });

export const nativeModules = {
    HtmlToPdf: { convert: jest.fn() },
    NativeBilling: {},
    RNCClipboard: { setString: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() },
    RNCDatePicker: createPickerModule(),
    RNCMaterialDatePicker: createPickerModule(),
    RNCMaterialTimePicker: createPickerModule(),
    RNCTimePicker: createPickerModule(),
    RNDocumentPicker: { pick: jest.fn(), releaseSecureAccess: jest.fn(async () => null) },
    RNShare: { open: jest.fn(), isBase64File: async () => false, getConstants: () => ({}) },
};

Object.assign(NativeModules, nativeModules);

/** Returns an error as React Native builds it from a native promise rejection. */
export const createNativeError = code => Object.assign(new Error(`Native failure ${code}`), { code });

/** Sets Platform.OS for each test of the enclosing describe block. */
export const mockPlatform = platform => {
    let replacement;
    beforeEach(() => {
        replacement = jest.replaceProperty(Platform, 'OS', platform);
    });
    afterEach(() => replacement.restore());
};
