import { readRecords } from './records.js';

/**
 * The records that one transaction has touched. An entry holds the `stored`
 * version and the `current` one, which differ once the transaction writes it.
 */
export const createRecordCache = database => {
  const pendingEntries = new Map();
  const entries = [];

  const addEntry = (collection, id, stored) => {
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

  /** Reads those of `ids` that are not cached yet in one storage call. */
  const getEntries = (collection, ids) => {
    const getKey = id => database.keys.getRecordKey(collection, id);
    const newIds = [...new Set(ids)].filter(
      id => !pendingEntries.has(getKey(id)),
    );
    const pendingRecords = readRecords(database, collection, newIds);
    newIds.forEach((id, index) =>
      pendingEntries.set(
        getKey(id),
        pendingRecords.then(records =>
          addEntry(collection, id, records[index]),
        ),
      ),
    );
    return Promise.all(ids.map(id => pendingEntries.get(getKey(id))));
  };

  const getEntry = async (collection, id) =>
    (await getEntries(collection, [id]))[0];

  return { getEntry, getEntries, listEntries: () => entries };
};
