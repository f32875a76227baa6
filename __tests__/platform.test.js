import { Platform } from 'react-native';

test('runs on the platform that TEST_PLATFORM names, or on iOS', () => {
    expect(Platform.OS).toBe(process.env.TEST_PLATFORM ?? 'ios');
});
