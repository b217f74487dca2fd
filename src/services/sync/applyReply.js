import { cacheContentHash } from '@chalkbill/core';

import { applyChange } from './applyChange.js';
import { LOCAL_NAMES } from './localNames.js';
import {
  addNotice,
  addUnreadableNotice,
  removeNotice,
  updateDuplicateNotice,
} from './notices.js';
import { undeleteUsedPhotos } from './printedPhotos.js';

// The server read its clock between `sentAt` and `receivedAt`, which bounds the
// offset. A reply that a suspended app handles late therefore cannot skew it.
const updateClockOffset = (transaction, { reply, sentAt, receivedAt }) => {
  const offsetMs = transaction.getLocal(LOCAL_NAMES.clockOffsetMs) ?? 0;
  const minimumMs = reply.serverTime - receivedAt;
  const maximumMs = reply.serverTime - sentAt;
  transaction.setLocal(
    LOCAL_NAMES.clockOffsetMs,
    Math.max(minimumMs, Math.min(offsetMs, maximumMs)),
  );
};

const cacheContentHashes = ({ changes, contentHashes }) => {
  for (const { collection, record } of changes) {
    if (collection === 'documents' && !record.deleted) {
      cacheContentHash(record, contentHashes[record.id]);
    }
  }
};

const acknowledgeEntry = async (transaction, entry) => {
  transaction.acknowledge(entry);
  removeNotice(transaction, 'refused', entry.collection, entry.id);
  // The server does not return this phone's own deletion or restoration.
  const document =
    entry.collection === 'documents' &&
    (await transaction.getReadableRecord('documents', entry.id));
  if (document) {
    updateDuplicateNotice(transaction, document);
  }
};

const acknowledgeChanges = async (transaction, { request, entries, reply }) => {
  for (const [index, entry] of entries.entries()) {
    const refusal = reply.refusals.find(candidate => candidate.index === index);
    if (refusal) {
      addNotice(transaction, 'refused', request.changes[index], {
        revision: entry.revision,
        reason: refusal.message,
      });
    } else {
      await acknowledgeEntry(transaction, entry);
    }
  }
};

const repairServerRecord = async (transaction, { collection, id }) => {
  const record = await transaction.getReadableRecord(collection, id);
  if (!record) {
    addUnreadableNotice(transaction, collection);
  } else if (!transaction.getQueueEntry(collection, id)) {
    await transaction.putRecord(collection, record, { shouldQueue: true });
  }
};

const updateAllowance = (transaction, { request, reply }) => {
  const reportedIds = request.exportEvents.map(event => event.id);
  transaction.setLocal(
    LOCAL_NAMES.pendingExportEvents,
    transaction
      .getLocal(LOCAL_NAMES.pendingExportEvents)
      ?.filter(event => !reportedIds.includes(event.id)),
  );
  transaction.setLocal(LOCAL_NAMES.entitlement, reply.account.entitlement);
  transaction.setLocal(LOCAL_NAMES.usage, reply.account.usage);
};

const updateRestoreProgress = (transaction, { request, reply }) => {
  const previous =
    request.cursor === 0
      ? { restoredCount: 0 }
      : transaction.getLocal(LOCAL_NAMES.restoreProgress);
  const progress = previous && {
    // A record that changes during the restore arrives twice.
    restoredCount: Math.min(
      previous.restoredCount + reply.changes.length,
      reply.recordCount,
    ),
    totalCount: reply.recordCount,
  };
  transaction.setLocal(
    LOCAL_NAMES.restoreProgress,
    reply.hasMore ? progress : null,
  );
};

/** `exchange` is `{request, entries, reply, sentAt, receivedAt}`. */
export const applyReply = async (transaction, exchange) => {
  const { reply, receivedAt } = exchange;
  updateClockOffset(transaction, exchange);
  cacheContentHashes(reply);
  await transaction.preloadRecords(
    reply.changes.map(({ collection, record }) => ({
      collection,
      id: record.id,
    })),
  );
  await acknowledgeChanges(transaction, exchange);
  const replacedVersions = [];
  for (const change of reply.changes) {
    const record = await applyChange(transaction, change);
    if (record) {
      replacedVersions.push({ collection: change.collection, record });
    }
  }
  await undeleteUsedPhotos(transaction, {
    changes: reply.changes,
    replacedVersions,
  });
  for (const key of reply.unreadable) {
    await repairServerRecord(transaction, key);
  }
  updateAllowance(transaction, exchange);
  updateRestoreProgress(transaction, exchange);
  transaction.setLocal(LOCAL_NAMES.cursor, reply.cursor);
  transaction.setLocal(LOCAL_NAMES.hasCheckedProfile, true);
  if (!reply.hasMore) {
    transaction.setLocal(LOCAL_NAMES.lastSyncedAt, receivedAt);
  }
};
