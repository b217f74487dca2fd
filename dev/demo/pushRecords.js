import { SYNC_FORMAT_VERSION, SYNC_PAGE } from '@chalkbill/core';

/** Stores records, given as arrays by collection, through `sync`, and returns its cursor. */
export const pushRecords = async (client, user, recordsByCollection) => {
  const changes = Object.entries(recordsByCollection).flatMap(
    ([collection, records]) =>
      [records].flat().map(record => ({ collection, record })),
  );

  let cursor = 0;
  for (let start = 0; start < changes.length; start += SYNC_PAGE.recordCount) {
    const page = changes.slice(start, start + SYNC_PAGE.recordCount);
    const reply = await client.callFunction(
      'sync',
      { formatVersion: SYNC_FORMAT_VERSION, cursor, changes: page },
      user,
    );
    const [refusal] = reply.refusals;
    if (refusal) {
      const { collection, record } = page[refusal.index];
      throw new Error(
        `sync refused ${collection}/${record.id}: ${refusal.message}`,
      );
    }
    cursor = reply.cursor;
  }
  return cursor;
};
