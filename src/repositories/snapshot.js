// A snapshot is an account's immutable in-memory state:
// {indexes, rollup, queue, local}.

import { isQueuePage } from './changeQueue.js';
import { INDEXED_COLLECTIONS } from './indexDefinitions.js';
import { isManifest } from './manifest.js';
import { UNREADABLE } from './valueStore.js';

/** The manifest or a page is missing or unreadable; the records are intact. */
export class RebuildRequiredError extends Error {}

/** Resolves to `promise`, or to `rebuild()` if it failed on the manifest or a page. */
export const recoverByRebuild = (promise, rebuild) =>
  promise.catch(error => {
    if (error instanceof RebuildRequiredError) {
      return rebuild();
    }
    throw error;
  });

const readPages = async (database, pageKeys, isValid) => {
  const pages = await database.values.readValues(pageKeys, isValid);
  const key = pageKeys.find(
    (_, index) => pages[index] === null || pages[index] === UNREADABLE,
  );
  if (key) {
    database.reportProblem({ key, kind: 'index' });
    throw new RebuildRequiredError(`Page ${key} is missing or unreadable`);
  }
  return pages;
};

const isIndexPage = value =>
  value.every(summary => typeof summary.searchText === 'string');

/** Returns `snapshot` with the summaries of `pages` loaded. */
export const loadIndexPages = async (database, snapshot, collection, pages) => {
  const missingPages = [...new Set(pages)].filter(page => !page.summaries);
  if (missingPages.length === 0) {
    return snapshot;
  }
  const contents = await readPages(
    database,
    missingPages.map(page => database.keys.getIndexKey(collection, page.id)),
    isIndexPage,
  );
  const loadedPages = new Map(
    missingPages.map((page, index) => [
      page.id,
      // Redux Toolkit does not traverse a value that is already frozen.
      { ...page, summaries: Object.freeze(contents[index]) },
    ]),
  );
  const index = snapshot.indexes[collection];
  return {
    ...snapshot,
    indexes: {
      ...snapshot.indexes,
      [collection]: {
        ...index,
        pages: index.pages.map(page => loadedPages.get(page.id) ?? page),
      },
    },
  };
};

export const readQueuePages = async (database, pageIds) => {
  const pages = await readPages(
    database,
    pageIds.map(database.keys.getQueueKey),
    isQueuePage,
  );
  return pages.map((revisions, index) => ({ id: pageIds[index], revisions }));
};

export const readLocalValues = async (database, names) => {
  const localKeys = names.map(database.keys.getLocalKey);
  const values = await database.values.readValues(localKeys, () => true);
  const local = {};
  values.forEach((value, index) => {
    if (value === UNREADABLE) {
      database.reportProblem({ key: localKeys[index], kind: 'local' });
    } else if (value !== null) {
      local[names[index]] = value;
    }
  });
  return local;
};

const readRollup = async (database, { rollup, currencyCodes }) => {
  const sums = await readPages(
    database,
    currencyCodes.map(database.keys.getRollupKey),
    value => typeof value === 'object',
  );
  return {
    ...rollup,
    currencies: Object.fromEntries(
      currencyCodes.map((code, index) => [code, sums[index]]),
    ),
  };
};

/** Reads the manifest, the rollup, the local values and the first page of each index. */
export const readLaunchSnapshot = async database => {
  const key = database.keys.manifest;
  const manifest = await database.values.readValue(key, isManifest);
  if (manifest === UNREADABLE) {
    database.reportProblem({ key, kind: 'index' });
  }
  if (manifest === null || manifest === UNREADABLE) {
    throw new RebuildRequiredError(`Manifest ${key} is missing or unreadable`);
  }

  const { indexes, queue, localNames } = manifest;
  const rollup = await readRollup(database, manifest);
  const local = await readLocalValues(database, localNames);
  let snapshot = { indexes, rollup, queue, local };
  for (const collection of INDEXED_COLLECTIONS) {
    const firstPages = indexes[collection].pages.slice(0, 1);
    snapshot = await loadIndexPages(database, snapshot, collection, firstPages);
  }
  return snapshot;
};
