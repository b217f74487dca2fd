import { listJobFileIds } from '../../repositories/index.js';
import { reportBackgroundError } from '../records/index.js';
import { LOCAL_NAMES } from '../sync/localNames.js';

/**
 * Marks printed photos for deletion. Sync deletes those still unused once the
 * server has answered, because the server may undelete their document.
 */
export const releasePhotos = (transaction, photoIds) => {
  if (photoIds.length > 0) {
    const releasedIds = transaction.getLocal(LOCAL_NAMES.releasedPhotoIds);
    transaction.setLocal(LOCAL_NAMES.releasedPhotoIds, [
      ...new Set([...(releasedIds ?? []), ...photoIds]),
    ]);
  }
};

/**
 * Removes the job's photos and audio that `previous` had and `next` lacks (either
 * may be null), unless a conversion or duplicate still uses them. The document is
 * already saved or deleted, so a failure here is reported instead of thrown.
 */
export const removeUnusedJobFiles =
  (account, previous, next) =>
  async (dispatch, getState, { mediaStore }) => {
    const unusedIds = new Set(listJobFileIds(previous));
    listJobFileIds(next).forEach(id => unusedIds.delete(id));
    if (unusedIds.size === 0) {
      return;
    }
    try {
      for (const summary of await account.loadSummaries('documents')) {
        summary.attachmentIds.forEach(id => unusedIds.delete(id));
      }
      await Promise.all([...unusedIds].map(id => mediaStore.remove(id)));
    } catch (error) {
      dispatch(reportBackgroundError(error));
    }
  };
