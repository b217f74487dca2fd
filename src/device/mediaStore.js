import { createId } from '@chalkbill/core';
import { withErrorCode } from './errors.js';
import {
  ensureDirectory,
  fs,
  getExtension,
  removePath,
  toPath,
  toUri,
} from './fileSystem.js';
import { removeTemporaryFiles } from './temporaryFiles.js';

// The id is the file name. iOS moves the directory on an update, so no path is stored.
const createMediaId = (ownerId, mimeType) =>
  `${ownerId}_${createId()}.${getExtension(mimeType)}`;

const getOwnerId = id => id.slice(0, id.lastIndexOf('_'));

/** Keeps job photos and voice notes in `directoryName` of the app's file area. */
export const createMediaStore = directoryName => {
  const directory = `${fs.dirs.DocumentDir}/${directoryName}`;
  const getPath = id => `${directory}/${id}`;

  const save = async (file, { ownerId }) => {
    const id = createMediaId(ownerId, file.mimeType);
    await ensureDirectory(directory);
    await fs.cp(toPath(file.uri), getPath(id));
    return id;
  };

  const getUri = async id =>
    (await fs.exists(getPath(id))) ? toUri(getPath(id)) : null;

  const remove = id => removePath(getPath(id));

  const removeAll = async ownerId => {
    const ids = (await fs.exists(directory)) ? await fs.ls(directory) : [];
    await Promise.all(ids.filter(id => getOwnerId(id) === ownerId).map(remove));
    // These include the owner's exported PDFs and the sources of their media.
    await removeTemporaryFiles();
  };

  return {
    save: withErrorCode('file-not-saved', save),
    getUri: withErrorCode('file-unreadable', getUri),
    remove: withErrorCode('file-not-removed', remove),
    removeAll: withErrorCode('file-not-removed', removeAll),
  };
};
