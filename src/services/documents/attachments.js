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
