import { fileURLToPath } from 'node:url';
import { imageMeta } from 'image-meta';
import {
  readFakeFile,
  writeFakeFile,
} from '../../test/native/fakes/fileSystem.js';
import {
  createTestImage,
  readCornerColors,
} from '../../test/native/testImages.js';
import { images } from './images.js';

const resizePng = async (size, options) => {
  writeFakeFile(
    '/source.png',
    createTestImage({ ...size, mimeType: 'image/png' }),
  );
  const image = await images.resizeImage(
    { uri: 'file:///source.png', mimeType: 'image/png' },
    { maxDimension: 128, mimeType: 'image/png', ...options },
  );
  return { image, bytes: readFakeFile(fileURLToPath(image.uri)) };
};

test.each([
  [
    { width: 1600, height: 1200 },
    { width: 128, height: 96 },
  ],
  [
    { width: 100, height: 1500 },
    { width: 9, height: 128 },
  ],
  [
    { width: 1500, height: 2 },
    { width: 128, height: 1 },
  ],
  [
    { width: 60, height: 40 },
    { width: 60, height: 40 },
  ],
])('fits %j within 128 pixels as %j', async (size, expected) => {
  const { image, bytes } = await resizePng(size);

  expect(image).toMatchObject(expected);
  expect(imageMeta(new Uint8Array(bytes))).toMatchObject(expected);
});

test.each([
  ['image/png', 'transparent'],
  ['image/jpeg', 'white'],
])('encodes a transparent pixel in %s as %s', async (mimeType, expected) => {
  const { bytes } = await resizePng(
    { width: 400, height: 400 },
    { mimeType, quality: 0.7 },
  );

  expect(await readCornerColors(bytes)).toMatchObject({
    topLeft: 'red',
    bottomRight: expected,
  });
});

test('rejects a missing file', async () => {
  await expect(
    images.resizeImage(
      { uri: 'file:///missing.png' },
      { maxDimension: 128, mimeType: 'image/png' },
    ),
  ).rejects.toMatchObject({ code: 'resize-failed' });
});
