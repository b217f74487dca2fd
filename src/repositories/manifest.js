import { INDEXED_COLLECTIONS } from './indexDefinitions.js';

export const isManifest = value =>
  INDEXED_COLLECTIONS.every(collection =>
    Array.isArray(value.indexes[collection].pages),
  ) &&
  Array.isArray(value.queue.pageIds) &&
  Array.isArray(value.localNames) &&
  typeof value.rollup === 'object';

/** A snapshot without its summaries and local values, which have their own keys. */
export const toManifest = ({ indexes, rollup, queue, local }) => ({
  indexes: Object.fromEntries(
    Object.entries(indexes).map(([collection, { count, pages }]) => [
      collection,
      { count, pages: pages.map(({ id, startKey }) => ({ id, startKey })) },
    ]),
  ),
  rollup,
  queue,
  localNames: Object.keys(local),
});
