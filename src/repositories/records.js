import { UNREADABLE } from './valueStore.js';

// Only the structure that the index depends on. A record that fails its full
// schema must still open, so that its owner can correct it.
const STRUCTURE_CHECKS = {
  profile: profile => typeof profile.currency === 'string',
  clients: client => typeof client.name === 'string',
  documents: document =>
    typeof document.clientSnapshot.name === 'string' &&
    [document.lines, document.activity, document.printedPhotoIds].every(
      Array.isArray,
    ),
  prices: price => Array.isArray(price.aliases),
  media: media => typeof media.base64 === 'string',
};

export const isLiveRecord = record =>
  Boolean(record) && record !== UNREADABLE && !record.deleted;

/** Resolves to a record, a tombstone, null or UNREADABLE for each of `ids`. */
export const readRecords = async (database, collection, ids) => {
  const recordKeys = ids.map(id => database.keys.getRecordKey(collection, id));
  const records = await database.values.readValues(
    recordKeys,
    value =>
      typeof value.id === 'string' &&
      (value.deleted === true || STRUCTURE_CHECKS[collection](value)),
  );
  records.forEach((record, index) => {
    if (record === UNREADABLE) {
      database.reportProblem({
        key: recordKeys[index],
        kind: 'record',
        collection,
        id: ids[index],
      });
    }
  });
  return records;
};

export const readRecord = async (database, collection, id) =>
  (await readRecords(database, collection, [id]))[0];
