import { deriveInvoiceId } from '@chalkbill/core';

import { INDEXED_COLLECTIONS, INDEX_DEFINITIONS } from './indexDefinitions.js';
import { findPage, updateIndex } from './pagedIndex.js';
import { isLiveRecord } from './records.js';
import { RebuildRequiredError, loadIndexPages } from './snapshot.js';
import { updateStoredRollup } from './storedRollup.js';
import { UNREADABLE } from './valueStore.js';

export const buildSummary = async (collection, record, readDocument) => {
  if (!isLiveRecord(record)) {
    return null;
  }
  const sourceEstimate = record.sourceEstimateId
    ? await readDocument(record.sourceEstimateId)
    : null;
  return INDEX_DEFINITIONS[collection].summarizeRecord(
    record,
    isLiveRecord(sourceEstimate) ? sourceEstimate : null,
  );
};

/** An invoice's balance counts its estimate's payments, so it changes with it. */
const listAffectedEntries = async (recordCache, collection) => {
  const writtenEntries = recordCache
    .listEntries()
    .filter(entry => entry.collection === collection && entry.isWritten);
  const invoiceEntries = await recordCache.getEntries(
    collection,
    writtenEntries
      // A dropped unreadable record is null, and may have been an estimate.
      .filter(({ current }) => current === null || current.type === 'estimate')
      .map(({ id }) => deriveInvoiceId(id)),
  );
  return [...new Set([...writtenEntries, ...invoiceEntries])].filter(
    entry => entry.current !== UNREADABLE,
  );
};

const listCandidatePages = ({ pages }, record, definition) => {
  if (record === UNREADABLE) {
    return pages;
  }
  if (!isLiveRecord(record) || pages.length === 0) {
    return [];
  }
  return [findPage(pages, definition.getSortKey(record), definition)];
};

const findStoredSummary = (index, { id, stored }, definition) => {
  const summary = listCandidatePages(index, stored, definition)
    .map(page => page.summaries.find(candidate => candidate.id === id))
    .find(Boolean);
  if (!summary && isLiveRecord(stored)) {
    throw new RebuildRequiredError(`Record ${id} is missing from its index`);
  }
  return summary ?? null;
};

const updateCollectionIndex = async (
  database,
  snapshot,
  recordCache,
  collection,
) => {
  const definition = INDEX_DEFINITIONS[collection];
  const entries = await listAffectedEntries(recordCache, collection);
  const affectedPages = entries
    .flatMap(({ stored, current }) => [stored, current])
    .flatMap(record =>
      listCandidatePages(snapshot.indexes[collection], record, definition),
    );
  const { indexes } = await loadIndexPages(
    database,
    snapshot,
    collection,
    affectedPages,
  );

  const readDocument = async id =>
    (await recordCache.getEntry('documents', id)).current;
  const changes = [];
  for (const entry of entries) {
    const previous = findStoredSummary(indexes[collection], entry, definition);
    const next = await buildSummary(collection, entry.current, readDocument);
    if (JSON.stringify(previous) !== JSON.stringify(next)) {
      changes.push({ previous, next });
    }
  }
  return {
    ...updateIndex(indexes[collection], changes, definition),
    removed: changes.map(change => change.previous).filter(Boolean),
    added: changes.map(change => change.next).filter(Boolean),
  };
};

/** The indexes and rollup after a transaction, and the writes that store them. */
export const updateIndexes = async (database, snapshot, recordCache) => {
  const { keys } = database;
  const updates = {};
  const indexes = {};
  const pageWrites = [];
  for (const collection of INDEXED_COLLECTIONS) {
    const update = await updateCollectionIndex(
      database,
      snapshot,
      recordCache,
      collection,
    );
    updates[collection] = update;
    indexes[collection] = update.index;
    for (const [pageId, summaries] of update.pageWrites) {
      pageWrites.push([keys.getIndexKey(collection, pageId), summaries]);
    }
  }
  const { rollup, writes } = updateStoredRollup(
    keys,
    snapshot.rollup,
    updates.documents,
  );
  return { indexes, rollup, writes: [...pageWrites, ...writes] };
};
