import { createId } from '@chalkbill/core';
import { createStore, del, entries, get, set } from 'idb-keyval';
import { createFile, files, readBlob } from './files.js';

const store = createStore('chalkbill-media', 'files');
const urisById = new Map();

const getExtension = mimeType => mimeType.split('/')[1].replace('jpeg', 'jpg');

const save = async (file, { ownerId }) => {
  const id = `${createId()}.${getExtension(file.mimeType)}`;
  await set(id, { ownerId, blob: await readBlob(file.uri) }, store);
  return id;
};

const getUri = async id => {
  const entry = await get(id, store);
  if (!entry) {
    return null;
  }
  if (!urisById.has(id)) {
    urisById.set(id, createFile(entry.blob, id).uri);
  }
  return urisById.get(id);
};

const remove = async id => {
  await del(id, store);
  await files.removeFile(urisById.get(id));
  urisById.delete(id);
};

const removeAll = async ownerId => {
  const ownedEntries = (await entries(store)).filter(
    ([, entry]) => entry.ownerId === ownerId,
  );
  await Promise.all(ownedEntries.map(([id]) => remove(id)));
};

export const mediaStore = { save, getUri, remove, removeAll };
