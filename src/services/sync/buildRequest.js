import {
  MAX_EXPORT_EVENTS,
  PROFILE_ID,
  SYNC_FORMAT_VERSION,
  SYNC_PAGE,
  countJsonBytes,
} from '@chalkbill/core';

import { LOCAL_NAMES } from './localNames.js';
import { getNoticeId } from './notices.js';

// Below a page, so that one reply normally returns all that a push changed.
const MAX_PUSH_ENTRIES = 80;

// A refused revision stays queued, but is not sent again until it changes.
const isRefused = (transaction, { collection, id, revision }) =>
  transaction.getLocal(getNoticeId('refused', collection, id))?.revision ===
  revision;

/** The profile comes first, because the server renumbers from its counters. */
export const listPushableEntries = transaction => {
  const profileEntry = transaction.getQueueEntry('profile', PROFILE_ID);
  const otherEntries = transaction.listQueueEntries({
    limit: MAX_PUSH_ENTRIES,
    filter: entry =>
      entry.collection !== 'profile' && !isRefused(transaction, entry),
  });
  return profileEntry && !isRefused(transaction, profileEntry)
    ? [profileEntry, ...otherEntries]
    : otherEntries;
};

/** Resolves to the next request, and the queue entry of each of its changes. */
export const buildRequest = async transaction => {
  const changes = [];
  const entries = [];
  let byteCount = 0;
  for (const entry of listPushableEntries(transaction)) {
    const { collection, id } = entry;
    const record = await transaction.getReadableRecord(collection, id);
    if (record === null) {
      // The repository has quarantined and reported it; nothing is left to send.
      transaction.acknowledge(entry);
      continue;
    }
    byteCount += countJsonBytes(record);
    if (byteCount > SYNC_PAGE.byteCount) {
      break;
    }
    changes.push({ collection, record });
    entries.push(entry);
  }

  const exportEvents =
    transaction.getLocal(LOCAL_NAMES.pendingExportEvents) ?? [];
  const request = {
    formatVersion: SYNC_FORMAT_VERSION,
    cursor: transaction.getLocal(LOCAL_NAMES.cursor) ?? 0,
    changes,
    exportEvents: exportEvents.slice(0, MAX_EXPORT_EVENTS),
  };
  return { request, entries };
};
