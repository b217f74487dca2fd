import {
  isLostEdit,
  isSameVersion,
  isUndeletion,
  listChangedFields,
  reconcileRecords,
} from '@chalkbill/core';

import { releaseJobFiles } from '../documents/jobFiles.js';
import { addNotice, getNoticeId, updateDuplicateNotice } from './notices.js';

const addConflictNotices = (transaction, collection, local, merged) => {
  const { deviceId } = transaction.getClock();
  const localChange = { collection, record: local };
  if (isLostEdit(local, merged, deviceId)) {
    addNotice(transaction, 'lostEdit', localChange, {
      // One notice for each version: a second loss must not replace the first.
      id: `${getNoticeId('lostEdit', collection, local.id)}:${local.updatedAt}`,
      record: local,
      changedFields: listChangedFields(local, merged),
      wasDeleted: merged.deleted === true,
    });
  }
  if (isUndeletion(local, merged, deviceId)) {
    addNotice(transaction, 'undeleted', { collection, record: merged });
  }
  if (!merged.deleted && merged.number !== local.number) {
    addNotice(transaction, 'renumbered', localChange, {
      number: merged.number,
    });
  }
};

/**
 * Merges one of the server's records into the phone's copy. Resolves to the
 * live local version that it replaced, if any.
 */
export const applyChange = async (transaction, { collection, record }) => {
  const local = await transaction.getReadableRecord(collection, record.id);
  const merged = local ? reconcileRecords(local, record) : record;
  if (local && isSameVersion(local, merged)) {
    return null;
  }
  // Pictures are never edited, so they have no conflict to report.
  if (local && collection !== 'media') {
    addConflictNotices(transaction, collection, local, merged);
  }
  if (collection === 'documents') {
    updateDuplicateNotice(transaction, merged);
    releaseJobFiles(transaction, local, merged);
  }
  // The merge can recover what a deletion took from the server: content or payment notes.
  const shouldQueue = local !== null && !isSameVersion(merged, record);
  await transaction.putRecord(collection, merged, { shouldQueue });
  return local?.deleted ? null : local;
};
