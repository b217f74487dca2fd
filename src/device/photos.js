import { fromBase64 } from '@exodus/bytes/base64.js';
import { imageMeta } from 'image-meta';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { applyOrientation, loadBitmap, saveBitmap } from './bitmaps.js';
import { createDeviceError, withErrorCode } from './errors.js';
import { files } from './files.js';
import { requirePermission } from './permissions.js';

const MAX_DIMENSION = 1600;
const JPEG_QUALITY = 0.8;

// A quality below 1 makes the picker convert HEIC to JPEG.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION,
  maxHeight: MAX_DIMENSION,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

// An asset's `type` follows the original's extension, not the bytes returned.
const readMetadata = withErrorCode('invalid-image', async uri =>
  imageMeta(fromBase64(await files.readBase64(uri))),
);

/** Always re-encodes: when its own conversion fails, the picker returns the original with its location. */
const convertAsset = withErrorCode(
  'resize-failed',
  async ({ uri, fileSize }) => {
    // iOS returns an empty asset for an iCloud photo that it could not download.
    if (!uri || !fileSize) {
      throw createDeviceError('photo-failed');
    }
    const { type, orientation } = await readMetadata(uri);
    const bitmap = await loadBitmap(uri);
    // Only the iOS decoder applies the EXIF orientation.
    const uprightBitmap =
      Platform.OS === 'android'
        ? await applyOrientation(bitmap, orientation)
        : bitmap;
    const image = await saveBitmap(uprightBitmap, {
      maxDimension: MAX_DIMENSION,
      mimeType: type === 'png' ? 'image/png' : 'image/jpeg',
      quality: JPEG_QUALITY,
    });
    await files.removeFile(uri);
    return image;
  },
);

// The picker resolves its failures, and a cancel has no assets.
const getAssets = ({ assets = [], errorCode, errorMessage }) => {
  if (errorCode) {
    throw new Error(`Image picker returned ${errorCode}: ${errorMessage}`);
  }
  return assets;
};

const pickPhotos = async ({ limit }) => {
  // A selectionLimit of 0 means unlimited, and some Android pickers ignore it.
  if (limit < 1) {
    return [];
  }
  const response = await launchImageLibrary({
    ...PICKER_OPTIONS,
    selectionLimit: limit,
  });
  return Promise.all(getAssets(response).slice(0, limit).map(convertAsset));
};

export const createPhotos = permissions => {
  const takePhoto = async () => {
    await requirePermission(permissions, 'camera');
    const [asset] = getAssets(await launchCamera(PICKER_OPTIONS));
    return asset ? convertAsset(asset) : null;
  };

  return {
    takePhoto: withErrorCode('camera-unavailable', takePhoto),
    pickPhotos: withErrorCode('photo-failed', pickPhotos),
  };
};
