import { getRecordSchema } from '@chalkbill/core';

import { createRefs } from './refs.js';

/**
 * Returns `data` if it is a valid record or tombstone, otherwise null. The
 * rules let an owner write records directly, so stored data is never trusted.
 */
export const toValidRecord = (data, { uid, collection, id }) =>
  data?.id === id &&
  data.userId === uid &&
  getRecordSchema(collection, data).safeParse(data).success
    ? data
    : null;

/** Resolves to null if the record is absent, deleted or malformed. */
export const readRecord = async ({ firestore }, uid, collection, id) => {
  const snapshot = await createRefs(firestore, uid)
    .getRecordRef(collection, id)
    .get();
  const record = toValidRecord(snapshot.data(), { uid, collection, id });
  return record?.deleted ? null : record;
};
