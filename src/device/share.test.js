import { Platform } from 'react-native';
import Share from 'react-native-share';
import { share } from './share.js';

const PDF_FILE = {
  uri: 'file:///app/cache/INV-0007.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => Share.open.mockResolvedValue({ success: true, message: '' }));

test.each([
  [true, 'com.apple.UIKit.activity.Message', 'shared'],
  [true, 'net.whatsapp.WhatsApp.ShareExtension', 'shared'],
  [true, 'com.apple.UIKit.activity.CopyToPasteboard', 'unknown'],
  [true, 'com.apple.DocumentManagerUICore.SaveToFiles', 'unknown'],
  [false, 'CANCELED', 'cancelled'],
])(
  'maps success %s with %s to %s on iOS and unknown on Android',
  async (success, message, iosResult) => {
    Share.open.mockResolvedValueOnce({ success, message });

    expect(await share.shareFiles({ files: [PDF_FILE] })).toBe(
      Platform.select({ android: 'unknown', ios: iosResult }),
    );
  },
);

test('shares one file as `url`, with the message', async () => {
  await share.shareFiles({ files: [PDF_FILE], message: 'Here it is' });

  expect(Share.open).toHaveBeenCalledWith({
    url: PDF_FILE.uri,
    type: 'application/pdf',
    message: 'Here it is',
    failOnCancel: false,
  });
});

test('shares several files as `urls`', async () => {
  const urls = ['file:///app/cache/1.png', 'file:///app/cache/2.png'];

  await share.shareFiles({
    files: urls.map(uri => ({ uri, mimeType: 'image/png' })),
  });

  expect(Share.open).toHaveBeenCalledWith({
    urls,
    type: 'image/png',
    failOnCancel: false,
  });
});

test('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(share.shareFiles({ files: [PDF_FILE] })).rejects.toMatchObject({
    code: 'share-failed',
  });
});
