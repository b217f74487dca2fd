import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

const EXTENSIONS = {
  'audio/mp4': 'm4a',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export const { fs } = BlobUtil;

/** blob-util takes bare paths: it never percent-decodes, and iOS keeps the scheme. */
export const toPath = uri => decodeURIComponent(uri.replace(FILE_SCHEME, ''));

export const toUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const getExtension = mimeType => {
  if (!Object.hasOwn(EXTENSIONS, mimeType)) {
    throw new RangeError(`No file extension for mimeType "${mimeType}".`);
  }
  return EXTENSIONS[mimeType];
};

export const ensureDirectory = async path => {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // A concurrent mkdir fails on Android with a code other than EEXIST.
    if (!(await fs.exists(path))) {
      throw error;
    }
  }
};

/** Removes a file or directory. Android's unlink rejects a missing path. */
export const removePath = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};
