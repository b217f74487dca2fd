import { readRecord } from './records.js';

/**
 * The records that one transaction has touched. An entry holds the `stored`
 * version and the `current` one, which differ once the transaction writes it.
 */
export const createRecordCache = database => {
  const pendingEntries = new Map();
  const entries = [];

  const readEntry = async (collection, id) => {
    const stored = await readRecord(database, collection, id);
    const entry = {
      collection,
      id,
      stored,
      current: stored,
      isWritten: false,
      isLoaded: false,
    };
    entries.push(entry);
    return entry;
  };

  const getEntry = (collection, id) => {
    const key = database.keys.getRecordKey(collection, id);
    if (!pendingEntries.has(key)) {
      pendingEntries.set(key, readEntry(collection, id));
    }
    return pendingEntries.get(key);
  };

  return { getEntry, listEntries: () => entries };
};
