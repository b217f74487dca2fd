import { COLLECTIONS, createRollup } from '@chalkbill/core';

import { splitIntoBatches, yieldToEventLoop } from './batches.js';
import { EMPTY_QUEUE, createQueueDraft } from './changeQueue.js';
import { INDEXED_COLLECTIONS, INDEX_DEFINITIONS } from './indexDefinitions.js';
import { buildSummary } from './indexUpdate.js';
import { listKeySuffixes } from './keys.js';
import { toManifest } from './manifest.js';
import { buildIndex } from './pagedIndex.js';
import { isLiveRecord, readRecord, readRecords } from './records.js';
import {
  readLocalValues,
  readQueuePages,
  recoverByRebuild,
} from './snapshot.js';
import { listRollupCurrencies, listRollupWrites } from './storedRollup.js';
import { MAX_BATCH_KEYS } from './valueStore.js';

const PAGES_PER_WRITE = 20;

const summarizeRecords = async (database, collection, ids) => {
  const summaries = [];
  const readDocument = id => readRecord(database, 'documents', id);
  for (const batch of splitIntoBatches(ids, MAX_BATCH_KEYS)) {
    const records = await readRecords(database, collection, batch);
    for (const record of records.filter(isLiveRecord)) {
      summaries.push(await buildSummary(collection, record, readDocument));
    }
    await yieldToEventLoop();
  }
  return summaries;
};

const rebuildIndex = async (database, collection, ids) => {
  const definition = INDEX_DEFINITIONS[collection];
  const summaries = await summarizeRecords(database, collection, ids);
  const index = buildIndex(summaries, definition);
  for (const pages of splitIntoBatches(index.pages, PAGES_PER_WRITE)) {
    await database.values.writeValues(
      pages.map(page => [
        database.keys.getIndexKey(collection, page.id),
        page.summaries,
      ]),
    );
  }
  return index;
};

const recountQueue = async (database, pageIds) => {
  const pages = await readQueuePages(database, pageIds);
  const revisions = pages.flatMap(page => Object.values(page.revisions));
  const revision = revisions.reduce((left, right) => Math.max(left, right), 0);
  return {
    queue: { pageIds, count: revisions.length, revision },
    pageWrites: [],
  };
};

/** Which records are unsynced is unknown, and sending one twice is harmless. */
const queueAllRecords = (listRecordIds, stalePageIds) => {
  const draft = createQueueDraft(EMPTY_QUEUE, []);
  for (const collection of COLLECTIONS) {
    listRecordIds(collection).forEach(id => draft.enqueue(collection, id));
  }
  const { queue, pageWrites } = draft.buildResult();
  const removals = stalePageIds.map(pageId => [pageId, null]);
  return { queue, pageWrites: [...new Map([...removals, ...pageWrites])] };
};

const rebuildQueue = (database, allKeys, listRecordIds) => {
  const pageIds = listKeySuffixes(allKeys, database.keys.getQueueKey(''))
    .map(Number)
    .sort((left, right) => left - right);
  return recoverByRebuild(recountQueue(database, pageIds), () =>
    queueAllRecords(listRecordIds, pageIds),
  );
};

/**
 * Rebuilds the indexes and the manifest from the records, and returns the new
 * snapshot. `minimumRevision` keeps revisions that a sync in flight holds from
 * being issued again.
 */
export const rebuildSnapshot = async (database, minimumRevision) => {
  const { keys, values } = database;
  const allKeys = await values.listKeys();
  const listRecordIds = collection =>
    listKeySuffixes(allKeys, keys.getRecordKey(collection, ''));

  // The manifest is removed first and written last, so an interrupted rebuild
  // runs again at the next launch.
  await values.removeKeys([
    keys.manifest,
    ...allKeys.filter(key => key.startsWith(keys.indexPrefix)),
  ]);

  const indexes = {};
  for (const collection of INDEXED_COLLECTIONS) {
    const ids = listRecordIds(collection);
    indexes[collection] = await rebuildIndex(database, collection, ids);
  }
  const { queue, pageWrites } = await rebuildQueue(
    database,
    allKeys,
    listRecordIds,
  );
  const rollup = createRollup(
    indexes.documents.pages.flatMap(page => page.summaries),
  );
  const snapshot = {
    indexes,
    rollup,
    queue: { ...queue, revision: Math.max(queue.revision, minimumRevision) },
    local: await readLocalValues(
      database,
      listKeySuffixes(allKeys, keys.getLocalKey('')),
    ),
  };
  await values.writeValues([
    ...pageWrites.map(([pageId, page]) => [keys.getQueueKey(pageId), page]),
    ...listRollupWrites(keys, rollup, listRollupCurrencies(rollup)),
    [keys.manifest, toManifest(snapshot)],
  ]);
  return snapshot;
};
