import { nativeModules } from '../../__tests__/support/nativeModules';
import { createTestServices } from '../../__tests__/support/testServices';
import { createNativeServices } from './createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../__tests__/support/nativeFileSystem'));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-blob-util', () => ({}));

const services = createNativeServices();

test('provides the same services as the test stand-ins', async () => {
    expect(Object.keys(services).sort()).toEqual(Object.keys(await createTestServices()).sort());
});

test('creates version 4 UUIDs', () => {
    expect(services.createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('copies text to the system clipboard', () => {
    services.clipboard.copyText('Arz ederim.');

    expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('Arz ederim.');
});

describe('flagStorage', () => {
    const { flagStorage } = services;

    beforeEach(() => flagStorage.setItem('step', 'profile'));

    test('returns a stored flag', async () => {
        expect(await flagStorage.getItem('step')).toBe('profile');
    });

    test('returns null for a removed flag', async () => {
        await flagStorage.removeItem('step');

        expect(await flagStorage.getItem('step')).toBeNull();
    });

    test('returns null after clearing', async () => {
        await flagStorage.clear();

        expect(await flagStorage.getItem('step')).toBeNull();
    });
});
