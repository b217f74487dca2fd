// react-native-blob-util's `fs` in memory, with each platform's behavior as its source has it.
import { posix } from 'node:path';
import { Platform } from 'react-native';

const entries = new Map();

const createError = (code, path) =>
  Object.assign(new Error(`${code}: ${path}`), { code });

const getEntry = path => {
  if (!entries.has(path)) {
    throw createError('ENOENT', path);
  }
  return entries.get(path);
};

const createDirectories = path => {
  if (!entries.has(path)) {
    entries.set(path, { content: null, lastModified: Date.now() });
    createDirectories(posix.dirname(path));
  }
};

const listChildren = directory => {
  getEntry(directory);
  return [...entries.keys()].filter(path => posix.dirname(path) === directory);
};

const copyFile = (source, destination) => {
  getEntry(posix.dirname(destination));
  if (Platform.OS === 'ios' && entries.has(destination)) {
    throw createError('EUNSPECIFIED', destination);
  }
  entries.set(destination, getEntry(source));
};

export const writeFakeFile = (path, content) => {
  createDirectories(posix.dirname(path));
  entries.set(path, {
    content: Buffer.from(content),
    lastModified: Date.now(),
  });
};

export const readFakeFile = path => getEntry(path).content;

export const listFakeFiles = () =>
  [...entries.keys()].filter(path => entries.get(path).content);

export const clearFakeFiles = () => entries.clear();

export const fakeFs = {
  dirs: { CacheDir: '/app/cache', DocumentDir: '/app/documents' },
  cp: async (source, destination) => copyFile(source, destination),
  exists: async path => entries.has(path),
  ls: async directory =>
    listChildren(directory).map(path => posix.basename(path)),
  lstat: async directory =>
    listChildren(directory).map(path => ({
      filename: posix.basename(path),
      lastModified: Platform.select({ android: String, ios: Number })(
        getEntry(path).lastModified,
      ),
    })),
  mkdir: async path => {
    if (entries.has(path)) {
      throw createError('EEXIST', path);
    }
    createDirectories(path);
  },
  mv: async (source, destination) => {
    copyFile(source, destination);
    entries.delete(source);
  },
  readFile: async (path, encoding) => readFakeFile(path).toString(encoding),
  stat: async path => ({ size: readFakeFile(path).length }),
  unlink: async removedPath => {
    if (Platform.OS === 'android') {
      getEntry(removedPath);
    }
    [...entries.keys()]
      .filter(path => `${path}/`.startsWith(`${removedPath}/`))
      .forEach(path => entries.delete(path));
  },
  writeFile: async (path, data, encoding) =>
    writeFakeFile(path, Buffer.from(data, encoding)),
};
