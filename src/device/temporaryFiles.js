import { createId } from '@chalkbill/core';
import {
  ensureDirectory,
  fs,
  removePath,
  toPath,
  toUri,
} from './fileSystem.js';

// Inside the cache, the only private directory that Android's share provider serves.
const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/temporary`;

// A receiving app may read a shared file long after the share sheet closes.
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Each file has its own directory, because a recipient sees the name on disk. */
export const createTemporaryPath = async fileName => {
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await ensureDirectory(directory);
  return `${directory}/${fileName}`;
};

/** Moves a file that a library created, and returns its new URI. */
export const moveToTemporaryFile = async (uri, fileName) => {
  const path = await createTemporaryPath(fileName);
  await fs.mv(toPath(uri), path);
  return toUri(path);
};

export const removeTemporaryFiles = () => removePath(TEMPORARY_DIRECTORY);

export const removeExpiredTemporaryFiles = async () => {
  await ensureDirectory(TEMPORARY_DIRECTORY);
  const entries = await fs.lstat(TEMPORARY_DIRECTORY);
  await Promise.all(
    entries
      .filter(entry => Date.now() - Number(entry.lastModified) > RETENTION_MS)
      .map(entry => removePath(`${TEMPORARY_DIRECTORY}/${entry.filename}`)),
  );
};
