import { createNativeError, mockPlatform, nativeModules } from '../../__tests__/support/nativeModules';
import { shareService } from './share.service';

const { open } = nativeModules.RNShare;

beforeEach(() => open.mockReset().mockResolvedValue({ success: true, message: 'OK' }));

test('shares text as the message', async () => {
    expect(await shareService.shareText({ text: 'Arz ederim.' })).toEqual({ isShared: true });
    expect(open.mock.calls[0][0].message).toBe('Arz ederim.');
});

test('resolves with isShared false when the user cancels', async () => {
    open.mockResolvedValue({ success: false, message: 'CANCELED' });

    expect(await shareService.shareText({ text: 'Arz ederim.' })).toEqual({ isShared: false });
});

test('rejects when the share sheet fails', async () => {
    open.mockRejectedValue(createNativeError('not_available'));

    await expect(shareService.shareText({ text: 'Arz ederim.' })).rejects.toMatchObject({
        code: 'not_available',
    });
});

describe.each([
    ['android', { url: 'file:///cache/maas.csv', type: 'text/csv' }],
    ['ios', { urls: ['file:///cache/maas.csv'] }],
])('on %s', (platform, expectedOptions) => {
    mockPlatform(platform);

    test('shares a file by its file URL', async () => {
        await shareService.shareFile({ filePath: '/cache/maas.csv', mimeType: 'text/csv' });

        expect(open.mock.calls[0][0]).toMatchObject(expectedOptions);
    });
});
