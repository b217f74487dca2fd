import { fileURLToPath } from 'node:url';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createId } from '@chalkbill/core';
import {
  clearFakeFiles,
  listFakeFiles,
  readFakeFile,
  writeFakeFile,
} from '../../test/native/fakes/fileSystem.js';
import {
  addExifOrientation,
  createTestImage,
  readCornerColors,
} from '../../test/native/testImages.js';
import { createPhotos } from './photos.js';

const JPEG = createTestImage({ width: 80, height: 40, mimeType: 'image/jpeg' });
const PNG = createTestImage({ width: 80, height: 40, mimeType: 'image/png' });

const requestPermission = jest.fn(async () => 'granted');
const photos = createPhotos({ requestPermission });

const createAsset = (bytes, type = 'image/jpg') => {
  const path = `/app/cache/${createId()}`;
  writeFakeFile(path, bytes);
  return { uri: `file://${path}`, type, fileSize: bytes.length };
};

const pickPhoto = async asset => {
  launchImageLibrary.mockResolvedValueOnce({ assets: [asset] });
  const [image] = await photos.pickPhotos({ limit: 1 });
  return image;
};

const readBytes = image => readFakeFile(fileURLToPath(image.uri));

beforeEach(clearFakeFiles);

describe('pickPhotos', () => {
  test.each([
    ['image/heic', 'image/jpeg', JPEG],
    ['image/jpg', 'image/png', PNG],
  ])(
    'detects that an asset labeled %s is %s',
    async (type, expected, bytes) => {
      expect(await pickPhoto(createAsset(bytes, type))).toMatchObject({
        mimeType: expected,
      });
    },
  );

  test.each([
    [1, 'topLeft', 80],
    [2, 'topRight', 80],
    [3, 'bottomRight', 80],
    [4, 'bottomLeft', 80],
    [5, 'topLeft', 40],
    [6, 'topRight', 40],
    [7, 'bottomRight', 40],
    [8, 'bottomLeft', 40],
  ])(
    'applies EXIF orientation %i to the pixels',
    async (orientation, redCorner, width) => {
      const image = await pickPhoto(
        createAsset(addExifOrientation(JPEG, orientation)),
      );

      expect(image.width).toBe(width);
      expect(await readCornerColors(readBytes(image))).toMatchObject({
        [redCorner]: 'red',
      });
    },
  );

  test('leaves no file with EXIF data when the picker returns the original', async () => {
    await pickPhoto(createAsset(addExifOrientation(JPEG, 1)));

    expect(
      listFakeFiles().map(path => readFakeFile(path).includes('Exif')),
    ).toEqual([false]);
  });

  test('downscales an asset that the picker did not resize', async () => {
    const bytes = createTestImage({
      width: 4000,
      height: 1000,
      mimeType: 'image/jpeg',
    });

    expect(await pickPhoto(createAsset(bytes))).toMatchObject({
      width: 1600,
      height: 400,
    });
  });

  test('returns no photos on cancel', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

    expect(await photos.pickPhotos({ limit: 3 })).toEqual([]);
  });

  test('enforces a limit that the picker ignored', async () => {
    launchImageLibrary.mockResolvedValueOnce({
      assets: [createAsset(JPEG), createAsset(JPEG), createAsset(JPEG)],
    });

    expect(await photos.pickPhotos({ limit: 2 })).toHaveLength(2);
  });

  test('does not open the picker with a limit of 0', async () => {
    await photos.pickPhotos({ limit: 0 });

    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  test('rejects a file that is not an image', async () => {
    await expect(
      pickPhoto(createAsset(Buffer.from('name,email'))),
    ).rejects.toMatchObject({ code: 'invalid-image' });
  });

  test('rejects an empty asset', async () => {
    await expect(pickPhoto(createAsset(Buffer.alloc(0)))).rejects.toMatchObject(
      { code: 'photo-failed' },
    );
  });

  test('rejects an error reply', async () => {
    launchImageLibrary.mockResolvedValueOnce({
      errorCode: 'others',
      errorMessage: 'Unsupported file type',
    });

    await expect(photos.pickPhotos({ limit: 1 })).rejects.toMatchObject({
      code: 'photo-failed',
    });
  });
});

describe('takePhoto', () => {
  test('returns the photo', async () => {
    launchCamera.mockResolvedValueOnce({ assets: [createAsset(JPEG)] });

    expect(await photos.takePhoto()).toMatchObject({
      mimeType: 'image/jpeg',
      width: 80,
      height: 40,
    });
  });

  test('returns null on cancel', async () => {
    launchCamera.mockResolvedValueOnce({ didCancel: true });

    expect(await photos.takePhoto()).toBeNull();
  });

  test('does not open the camera when permission is denied', async () => {
    requestPermission.mockResolvedValueOnce('denied');

    await expect(photos.takePhoto()).rejects.toMatchObject({
      code: 'camera-denied',
    });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('rejects an error reply', async () => {
    launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });

    await expect(photos.takePhoto()).rejects.toMatchObject({
      code: 'camera-unavailable',
    });
  });
});
