import { listAttachmentIds, listJobFileIds } from '../../repositories/index.js';
import { reportBackgroundError, writeInBatches } from '../records/index.js';

/**
 * Removes the photos and audio that `previous` had and `next` lacks (either may
 * be null), unless a conversion or duplicate still uses them. The document is
 * already saved or deleted, so a failure here is reported instead of thrown.
 */
export const removeUnusedAttachments =
  (account, previous, next) =>
  async (dispatch, getState, { mediaStore }) => {
    const unusedIds = new Set(listAttachmentIds(previous));
    listAttachmentIds(next).forEach(id => unusedIds.delete(id));
    if (unusedIds.size === 0) {
      return;
    }
    try {
      for (const summary of await account.loadSummaries('documents')) {
        summary.attachmentIds.forEach(id => unusedIds.delete(id));
      }
      const isUnused = id => unusedIds.has(id);
      await writeInBatches(
        account,
        previous.printedPhotoIds.filter(isUnused),
        (transaction, id) => transaction.deleteRecord('media', id),
      );
      await Promise.all(
        listJobFileIds(previous)
          .filter(isUnused)
          .map(id => mediaStore.remove(id)),
      );
    } catch (error) {
      dispatch(reportBackgroundError(error));
    }
  };
