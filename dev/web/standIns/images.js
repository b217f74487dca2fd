import { UserFacingError } from '@chalkbill/core';
import { createFile, readBlob } from './files.js';

const decodeImage = blob =>
  createImageBitmap(blob).catch(cause => {
    throw new UserFacingError(
      'invalid-image',
      "That file isn't a picture. Choose a JPEG or PNG photo.",
      { cause },
    );
  });

/** Re-encoding also drops the metadata, including any location. */
export const resizeBlob = async (blob, { maxDimension, mimeType, quality }) => {
  const bitmap = await decodeImage(blob);
  const scale = Math.min(
    1,
    maxDimension / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const isJpeg = mimeType === 'image/jpeg';

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (isJpeg) {
    // Transparent pixels would otherwise turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const resized = await canvas.convertToBlob({ type: mimeType, quality });
  const file = createFile(resized, isJpeg ? 'image.jpg' : 'image.png');
  return { ...file, width, height };
};

export const images = {
  resizeImage: async (file, options) =>
    resizeBlob(await readBlob(file.uri), options),
};
