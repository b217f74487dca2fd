import {
  MAX_TRANSACTION_RECORDS,
  sortInIndexOrder,
  splitIntoBatches,
  yieldToEventLoop,
} from '../../repositories/index.js';
import { getOpenAccount, runTransaction } from '../../store/index.js';
import { assertWithinRecordLimit } from './recordLimits.js';

// A yield can wait a whole frame, which is longer than most batches take.
const YIELD_INTERVAL_MS = 50;

export const mapBatches = async (items, mapBatch, { onProgress } = {}) => {
  const results = [];
  let doneCount = 0;
  let lastYieldTime = Date.now();
  for (const batch of splitIntoBatches(items, MAX_TRANSACTION_RECORDS)) {
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldTime = Date.now();
    }
    results.push(...(await mapBatch(batch)));
    doneCount += batch.length;
    onProgress?.(doneCount, items.length);
  }
  return results;
};

const writeItems = async (transaction, items, writeItem) => {
  const results = [];
  for (const item of items) {
    results.push(await writeItem(transaction, item));
  }
  return results;
};

/** Calls `writeItem(transaction, item)` for each item, in as few transactions as fit. */
export const writeInBatches = (account, items, writeItem, options) =>
  mapBatches(
    items,
    batch =>
      account.runTransaction(transaction =>
        writeItems(transaction, batch, writeItem),
      ),
    options,
  );

/**
 * Writes `items`, which have ids, in index order, so that each batch rewrites only a few pages.
 * Pass `options.addedCount` when some of them replace stored records.
 */
export const importRecords =
  (collection, items, writeItem, options) => async dispatch => {
    const account = dispatch(getOpenAccount());
    await account.runTransaction(transaction =>
      assertWithinRecordLimit(
        transaction,
        collection,
        options?.addedCount ?? items.length,
      ),
    );
    const writeBatch = batch =>
      account.runTransaction(async transaction => {
        await transaction.preloadRecords(
          batch.map(({ id }) => ({ collection, id })),
        );
        return writeItems(transaction, batch, writeItem);
      });
    return mapBatches(sortInIndexOrder(collection, items), writeBatch, options);
  };

export const loadRecord = (collection, id) =>
  runTransaction(transaction => transaction.loadRecord(collection, id));

export const loadSummaries = collection => async dispatch =>
  dispatch(getOpenAccount()).loadSummaries(collection);

/** Every live client, document or price in full, without putting them in Redux. */
export const readAllRecords = (collection, options) => async dispatch => {
  const account = dispatch(getOpenAccount());
  const summaries = await account.loadSummaries(collection);
  return mapBatches(
    summaries.map(({ id }) => id),
    ids => account.readLiveRecords(collection, ids),
    options,
  );
};

export const setLocalValue = (name, value) =>
  runTransaction(transaction => transaction.setLocal(name, value));
