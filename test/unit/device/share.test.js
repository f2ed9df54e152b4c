import Share from 'react-native-share';
import {share} from '../../../src/services/device/share';

// Like the library, this rejects a dismissed sheet unless failOnCancel is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  }),
}));

test('dismissing the share sheet is not an error', async () => {
  await expect(
    share.shareFile({path: '/cache/a.wav', mimeType: 'audio/wav'}),
  ).resolves.toBeUndefined();
});

test('reserved URL characters in a file name are escaped', async () => {
  await share.shareFile({path: '/cache/C# 100%?.xml', mimeType: 'text/xml'});

  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/C%23%20100%25%3F.xml',
  );
});

test('a share sheet that cannot open is an error', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(
    share.shareFile({path: '/cache/a.wav', mimeType: 'audio/wav'}),
  ).rejects.toThrow('not_available');
});
