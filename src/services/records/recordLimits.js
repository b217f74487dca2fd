import { LIMITS, UserFacingError } from '@chalkbill/core';

// These keep the manifest, which lists every index page, well below 500 KB.
const MAX_RECORD_COUNTS = {
  clients: LIMITS.clientCount,
  documents: LIMITS.documentCount,
  prices: LIMITS.priceCount,
};

export const assertWithinRecordLimit = (
  transaction,
  collection,
  addedCount = 1,
) => {
  const maxCount = MAX_RECORD_COUNTS[collection];
  if (transaction.getRecordCount(collection) + addedCount > maxCount) {
    throw new UserFacingError(
      'record-limit',
      `An account can hold ${maxCount.toLocaleString(
        'en-US',
      )} ${collection}. Add fewer, or delete some first.`,
    );
  }
};
