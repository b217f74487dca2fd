import { createQueueDraft } from './changeQueue.js';
import { updateIndexes } from './indexUpdate.js';
import { toManifest } from './manifest.js';
import { createRecordCache } from './recordCache.js';
import { createTransaction } from './transaction.js';
import { UNREADABLE } from './valueStore.js';

/** Runs `callback` against drafts of the account. Nothing is written yet. */
export const stageChanges = async (
  { database, identity, snapshot, queuePages },
  callback,
) => {
  const drafts = {
    recordCache: createRecordCache(database),
    queueDraft: createQueueDraft(snapshot.queue, queuePages),
    localDraft: { ...snapshot.local },
  };
  const result = await callback(
    createTransaction({ identity, indexes: snapshot.indexes, ...drafts }),
  );
  return { drafts, result };
};

/** Writes the staged records, their pages and the manifest in one atomic batch. */
export const commitChanges = async (database, snapshot, drafts) => {
  const { keys, values } = database;
  const { recordCache, queueDraft, localDraft } = drafts;
  const indexUpdate = await updateIndexes(database, snapshot, recordCache);
  const queueUpdate = queueDraft.buildResult();
  const changedNames = Object.keys({ ...snapshot.local, ...localDraft }).filter(
    name => localDraft[name] !== snapshot.local[name],
  );
  const nextSnapshot = {
    indexes: indexUpdate.indexes,
    rollup: indexUpdate.rollup,
    queue: queueUpdate.queue,
    local: changedNames.length > 0 ? localDraft : snapshot.local,
  };

  const entries = recordCache.listEntries();
  const pageWrites = [
    ...indexUpdate.writes,
    ...queueUpdate.pageWrites.map(([id, page]) => [keys.getQueueKey(id), page]),
  ];
  const isManifestChanged =
    pageWrites.length > 0 ||
    changedNames.some(name => !(name in localDraft && name in snapshot.local));
  const writes = [
    ...entries
      .filter(entry => entry.isWritten)
      .map(entry => [
        keys.getRecordKey(entry.collection, entry.id),
        entry.current,
      ]),
    ...pageWrites,
    ...changedNames.map(name => [
      keys.getLocalKey(name),
      localDraft[name] ?? null,
    ]),
    ...(isManifestChanged ? [[keys.manifest, toManifest(nextSnapshot)]] : []),
  ];
  if (writes.length > 0) {
    await values.writeValues(writes);
  }

  return {
    snapshot: writes.length > 0 ? nextSnapshot : snapshot,
    queuePages: queueUpdate.pages,
    records: entries
      .filter(entry => entry.isWritten || entry.isLoaded)
      .filter(entry => entry.current !== UNREADABLE)
      .map(({ collection, id, current, isLoaded, isWritten }) => ({
        collection,
        id,
        record: current,
        isLoaded,
        isWritten,
      })),
  };
};
