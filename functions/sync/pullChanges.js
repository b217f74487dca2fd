import { PROFILE_ID, SYNC_PAGE, getContentHash } from '@chalkbill/core';

import { createRefs } from './refs.js';
import { toValidRecord } from './storedRecords.js';
import { parseSyncState } from './syncState.js';

const PROFILE_KEY = { collection: 'profile', id: PROFILE_ID };

// One slot of each page is reserved for the profile.
const MAX_PAGE_ENTRIES = SYNC_PAGE.recordCount - 1;

const readChangeEntries = async (refs, cursor) => {
  const { docs } = await refs.changes
    .where('sequence', '>', cursor)
    .orderBy('sequence')
    .limit(MAX_PAGE_ENTRIES)
    .get();
  const entries = [];
  let byteCount = 0;
  for (const entry of docs.map(snapshot => snapshot.data())) {
    byteCount += entry.byteCount;
    if (byteCount > SYNC_PAGE.byteCount) {
      break;
    }
    entries.push(entry);
  }
  return entries;
};

const readRecords = async (firestore, uid, keys) => {
  const result = { changes: [], unreadable: [] };
  if (keys.length === 0) {
    return result;
  }
  const refs = createRefs(firestore, uid);
  const snapshots = await firestore.getAll(
    ...keys.map(({ collection, id }) => refs.getRecordRef(collection, id)),
  );
  keys.forEach(({ collection, id }, index) => {
    const data = snapshots[index].data();
    const record = toValidRecord(data, { uid, collection, id });
    if (record) {
      result.changes.push({ collection, record });
    } else if (data) {
      result.unreadable.push({ collection, id });
    }
  });
  return result;
};

const hashDocuments = changes =>
  Object.fromEntries(
    changes
      .filter(
        ({ collection, record }) =>
          collection === 'documents' && !record.deleted,
      )
      .map(({ record }) => [record.id, getContentHash(record)]),
  );

/**
 * Reads one page of the records changed after `cursor`, less `knownSequences`.
 * A restore (cursor 0) starts with the profile, whatever its sequence number.
 */
export const pullChanges = async (
  { firestore },
  uid,
  { cursor, knownSequences },
) => {
  const refs = createRefs(firestore, uid);
  const state = parseSyncState((await refs.state.get()).data());
  const entries =
    cursor < state.sequence ? await readChangeEntries(refs, cursor) : [];
  const nextCursor = entries.at(-1)?.sequence ?? state.sequence;

  const unknownEntries = entries.filter(
    entry => !knownSequences.has(entry.sequence),
  );
  const keys =
    cursor === 0
      ? [
          PROFILE_KEY,
          ...unknownEntries.filter(entry => entry.collection !== 'profile'),
        ]
      : unknownEntries;

  const { changes, unreadable } = await readRecords(firestore, uid, keys);
  return {
    changes,
    unreadable,
    contentHashes: hashDocuments(changes),
    cursor: nextCursor,
    hasMore: nextCursor < state.sequence,
    recordCount: state.recordCount,
  };
};
