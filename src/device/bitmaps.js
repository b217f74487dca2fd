import { Images } from 'react-native-nitro-image';
import { getExtension, toPath, toUri } from './fileSystem.js';
import { createTemporaryPath } from './temporaryFiles.js';

const WHITE = { r: 1, g: 1, b: 1 };

// Without an alpha channel, Android allocates a 16-bit bitmap that shows banding.
const HAS_ALPHA = true;

// EXIF orientation to the mirroring, then clockwise rotation, that undoes it.
const ORIENTATION_TRANSFORMS = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

// Android scales bilinearly, which aliases past a factor of two in one step.
const scaleBitmap = async (bitmap, width, height) => {
  const source =
    bitmap.width > width * 2
      ? await scaleBitmap(bitmap, width * 2, height * 2)
      : bitmap;
  return source.resizeAsync(width, height);
};

// JPEG encoders turn transparent pixels black.
const flattenBitmap = async bitmap => {
  const { width, height } = bitmap;
  const background = await Images.createBlankImageAsync(
    width,
    height,
    HAS_ALPHA,
    WHITE,
  );
  return background.renderIntoAsync(bitmap, 0, 0, width, height);
};

export const loadBitmap = uri => Images.loadFromFileAsync(toPath(uri));

export const applyOrientation = async (bitmap, exifOrientation) => {
  const transform = ORIENTATION_TRANSFORMS[exifOrientation];
  if (!transform) {
    return bitmap;
  }
  const source = transform.isMirrored
    ? await bitmap.mirrorHorizontallyAsync()
    : bitmap;
  return source.rotateAsync(transform.degrees);
};

/** Redraws `bitmap` within `maxDimension` into a temporary file that has no metadata. */
export const saveBitmap = async (
  bitmap,
  { maxDimension, mimeType, quality = 1 },
) => {
  const scale = Math.min(
    1,
    maxDimension / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const format = getExtension(mimeType);

  const scaled = await scaleBitmap(bitmap, width, height);
  const output = format === 'jpg' ? await flattenBitmap(scaled) : scaled;
  const path = await createTemporaryPath(`image.${format}`);
  await output.saveToFileAsync(path, format, Math.round(quality * 100));
  return { uri: toUri(path), mimeType, width, height };
};
