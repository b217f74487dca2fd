import { getNumbering, mergeRecords } from './mergeRecords.js';

/** How long a phone keeps a deleted document's job files, in case it is undeleted. */
export const JOB_FILE_RETENTION_DAYS = 30;

// A conversion counts because the invoice's balance includes the estimate's deposit.
const UNDELETING_KINDS = ['sent', 'settled', 'payment', 'refund', 'converted'];

// `note` is an activity entry's only free-text field.
const removeNotes = activity =>
  activity.map(entry => (entry.note ? { ...entry, note: '' } : entry));

/**
 * Returns the unstamped tombstone of `record`. A document's tombstone keeps its
 * number and its activity, less the notes: they merge apart from the content,
 * and a document that is undeleted must still have every payment.
 */
export const createTombstone = record => ({
  id: record.id,
  userId: record.userId,
  createdAt: record.createdAt,
  deleted: true,
  seenActivityIds: record.activity?.map(entry => entry.id) ?? [],
  ...('activity' in record && {
    type: record.type,
    ...getNumbering(record),
    activity: removeNotes(record.activity),
  }),
});

const hasUnseenActivity = ({ activity, seenActivityIds }) =>
  activity.some(
    entry =>
      UNDELETING_KINDS.includes(entry.kind) &&
      !entry.withdrawn &&
      !seenActivityIds.includes(entry.id),
  );

/** Merges `preferred` into `merged` as a new version that outranks it. */
export const supersedeContent = (merged, preferred) =>
  mergeRecords(merged, { ...preferred, updatedAt: merged.updatedAt + 1 });

/**
 * Merges two versions, then undeletes the document if the winning tombstone's
 * author had not seen a send, payment or conversion. A document that stays
 * deleted keeps none of the live version's payment notes.
 */
export const reconcileRecords = (left, right) => {
  const merged = mergeRecords(left, right);
  if (!merged.deleted || !('activity' in merged)) {
    return merged;
  }
  const liveVersion = [left, right].find(version => !version.deleted);
  return liveVersion && hasUnseenActivity(merged)
    ? supersedeContent(merged, liveVersion)
    : { ...merged, activity: removeNotes(merged.activity) };
};
