import { INDEXED_COLLECTIONS } from './indexDefinitions.js';
import { listRollupCurrencies } from './storedRollup.js';

export const isManifest = value =>
  INDEXED_COLLECTIONS.every(collection =>
    Array.isArray(value.indexes[collection].pages),
  ) &&
  Array.isArray(value.queue.pageIds) &&
  Array.isArray(value.localNames) &&
  Array.isArray(value.currencyCodes) &&
  typeof value.rollup === 'object';

/** A snapshot without the summaries, sums and local values that have their own keys. */
export const toManifest = ({ indexes, rollup, queue, local }) => ({
  indexes: Object.fromEntries(
    Object.entries(indexes).map(([collection, { count, pages }]) => [
      collection,
      { count, pages: pages.map(({ id, startKey }) => ({ id, startKey })) },
    ]),
  ),
  rollup: { ...rollup, currencies: {} },
  currencyCodes: listRollupCurrencies(rollup),
  queue,
  localNames: Object.keys(local),
});
