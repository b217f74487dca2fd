// A job's photos and audio exist only on the phone that took them, so they outlive
// a deletion that another phone may still reverse. See ../sync/jobFiles.js.
import { listJobFileIds } from '../../repositories/index.js';
import { listLostDocuments } from '../sync/notices.js';

const RELEASE_PREFIX = 'jobFileRelease:';

export const getReleaseName = documentId => `${RELEASE_PREFIX}${documentId}`;

/** Each release is {documentId, fileIds, expiresAt}; `expiresAt` is null until sync sets it. */
export const listReleases = transaction =>
  transaction
    .listLocalNames()
    .filter(name => name.startsWith(RELEASE_PREFIX))
    .map(transaction.getLocal);

/** Marks for removal the job files that `previous` had and `next` lacks. Either may be null. */
export const releaseJobFiles = (transaction, previous, next) => {
  const keptIds = listJobFileIds(next);
  const fileIds = listJobFileIds(previous).filter(id => !keptIds.includes(id));
  if (fileIds.length > 0) {
    const name = getReleaseName(previous.id);
    const earlierIds = transaction.getLocal(name)?.fileIds ?? [];
    transaction.setLocal(name, {
      documentId: previous.id,
      fileIds: [...new Set([...earlierIds, ...fileIds])],
      expiresAt: null,
    });
  }
};

export const isReleaseExpired = (transaction, { expiresAt }) =>
  expiresAt !== null && expiresAt <= transaction.getClock().now;

const listUsedFileIds = transaction => [
  ...transaction
    .listStoredSummaries('documents')
    .flatMap(summary => summary.attachmentIds),
  ...listLostDocuments(transaction).flatMap(listJobFileIds),
  ...listReleases(transaction)
    .filter(release => !isReleaseExpired(transaction, release))
    .flatMap(release => release.fileIds),
];

/** Removes those of `fileIds` that no document, lost edit or unexpired release uses. */
export const removeUnusedJobFiles =
  (account, fileIds) =>
  async (dispatch, getState, { mediaStore }) => {
    if (fileIds.length === 0) {
      return;
    }
    await account.loadSummaries('documents');
    const usedIds = new Set(await account.runTransaction(listUsedFileIds));
    const unusedIds = new Set(fileIds.filter(id => !usedIds.has(id)));
    await Promise.all([...unusedIds].map(id => mediaStore.remove(id)));
  };
