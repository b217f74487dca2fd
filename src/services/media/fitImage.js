import { UserFacingError } from '@chalkbill/core';

const SCALE_FACTOR = 0.75;
const MIN_DIMENSION = 32;

/** Resizes `image` to `maxDimension`, then ever smaller until it fits `maxBase64Length`. */
export const fitImage = async (services, image, target) => {
  const { maxDimension, maxBase64Length, mimeType, quality } = target;
  if (maxDimension < MIN_DIMENSION) {
    throw new UserFacingError(
      'image-too-large',
      "Couldn't make that picture small enough. Try another one.",
    );
  }
  const { files, images } = services;
  const resized = await images.resizeImage(image, {
    maxDimension,
    mimeType,
    quality,
  });
  const base64 = await files.readBase64(resized.uri);
  if (resized.uri !== image.uri) {
    await files.removeFile(resized.uri);
  }
  if (base64.length <= maxBase64Length) {
    return { mimeType, base64, width: resized.width, height: resized.height };
  }
  return fitImage(services, image, {
    ...target,
    maxDimension: Math.floor(maxDimension * SCALE_FACTOR),
  });
};
