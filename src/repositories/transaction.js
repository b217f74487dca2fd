import {
  createTombstone,
  getToday,
  parseRecord,
  stampRecord,
} from '@chalkbill/core';
import isEqual from 'fast-deep-equal';

import { isLiveRecord } from './records.js';
import { createStorageError } from './storageErrors.js';
import { UNREADABLE } from './valueStore.js';

// Leaves room in a 500-key batch for the index and queue pages of each record.
export const MAX_TRANSACTION_RECORDS = 100;

const omitEnvelope = record => ({
  ...record,
  userId: null,
  createdAt: null,
  updatedAt: null,
  deviceId: null,
  versionVector: null,
});

/** What a `runTransaction` callback receives. Writes are staged until it returns. */
export const createTransaction = ({
  identity: { uid, deviceId, getTime },
  indexes,
  recordCache,
  queueDraft,
  localDraft,
}) => {
  const getLocal = name => localDraft[name] ?? null;

  const setLocal = (name, value) => {
    const text = JSON.stringify(value ?? null);
    if (text === 'null') {
      delete localDraft[name];
    } else if (text !== JSON.stringify(localDraft[name])) {
      // A copy, because Redux freezes what it holds and the caller owns `value`.
      localDraft[name] = JSON.parse(text);
    }
  };

  /** `now` follows the server's clock; `today` is the date that the phone shows. */
  const getClock = () => ({
    now: Math.round(getTime() + (getLocal('clockOffsetMs') ?? 0)),
    today: getToday(getTime()),
    deviceId,
  });

  /** Reads `keys` ({collection, id}) with one storage call for each collection, not each record. */
  const preloadRecords = async keys => {
    for (const collection of new Set(keys.map(key => key.collection))) {
      await recordCache.getEntries(
        collection,
        keys.filter(key => key.collection === collection).map(key => key.id),
      );
    }
  };

  const getRecord = async (collection, id) => {
    const { current } = await recordCache.getEntry(collection, id);
    if (current === UNREADABLE) {
      throw createStorageError('unreadable-record');
    }
    return current;
  };

  const getReadableRecord = async (collection, id) => {
    const { current } = await recordCache.getEntry(collection, id);
    return current === UNREADABLE ? null : current;
  };

  /** Excludes this transaction's writes. Await `account.loadSummaries` first. */
  const listStoredSummaries = collection =>
    indexes[collection].pages.flatMap(page => page.summaries);

  /** Like getRecord, and Redux holds the record from then on. */
  const loadRecord = async (collection, id) => {
    const entry = await recordCache.getEntry(collection, id);
    entry.isLoaded = true;
    return getRecord(collection, id);
  };

  /** Loads an optional reference: null unless `id` names a live record. */
  const findLiveRecord = async (collection, id) => {
    if (!id) {
      return null;
    }
    const entry = await recordCache.getEntry(collection, id);
    entry.isLoaded = true;
    return isLiveRecord(entry.current) ? entry.current : null;
  };

  const putRecord = async (
    collection,
    record,
    { shouldQueue = false } = {},
  ) => {
    if (record.userId !== uid) {
      throw new Error(`record.userId is ${record.userId}; expected ${uid}`);
    }
    const entry = await recordCache.getEntry(collection, record.id);
    entry.current = record;
    entry.isWritten = true;
    if (shouldQueue) {
      queueDraft.enqueue(collection, record.id);
    }
    return record;
  };

  /** Validates and queues a record that core has already stamped. */
  const saveStampedRecord = (collection, record) =>
    putRecord(collection, parseRecord(collection, record), {
      shouldQueue: true,
    });

  const saveRecord = async (collection, fields) => {
    const previous = await getRecord(collection, fields.id);
    // A save that changes nothing must not win over another phone's edit.
    if (isEqual(omitEnvelope(fields), omitEnvelope(previous))) {
      return previous;
    }
    const clock = getClock();
    const createdAt = previous?.createdAt ?? clock.now;
    return saveStampedRecord(
      collection,
      stampRecord({ ...fields, userId: uid, createdAt }, previous, clock),
    );
  };

  /** `versionVector` is that of the version the user saw, if it may be out of date. */
  const deleteRecord = async (collection, id, { versionVector } = {}) => {
    const previous = await getRecord(collection, id);
    if (isLiveRecord(previous)) {
      const tombstone = stampRecord(
        { ...createTombstone(previous), versionVector },
        previous,
        getClock(),
      );
      await putRecord(collection, tombstone, { shouldQueue: true });
    }
  };

  /** Writes no tombstone, so a copy on the server is not deleted. */
  const dropUnreadableRecord = async (collection, id) => {
    const entry = await recordCache.getEntry(collection, id);
    if (entry.current === UNREADABLE) {
      entry.current = null;
      entry.isWritten = true;
    }
  };

  return {
    uid,
    getClock,
    getLocal,
    setLocal,
    listLocalNames: () => Object.keys(localDraft),
    preloadRecords,
    getRecord,
    getRecordCount: collection => indexes[collection].count,
    listStoredSummaries,
    getReadableRecord,
    loadRecord,
    findLiveRecord,
    putRecord,
    saveRecord,
    saveStampedRecord,
    deleteRecord,
    dropUnreadableRecord,
    listQueueEntries: queueDraft.listEntries,
    getQueueEntry: queueDraft.getEntry,
    acknowledge: queueDraft.acknowledge,
  };
};
