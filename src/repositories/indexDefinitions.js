import { normalizeForSearch, summarizeDocument } from '@chalkbill/core';

import { sortByKey } from './pagedIndex.js';

// Each page's first sort key is in the manifest, so sort keys stay short.
const SORT_TEXT_LENGTH = 32;
const SEARCH_TEXT_LENGTH = 600;
const TIMESTAMP_DIGITS = 13;

export const createSearchText = (...texts) =>
  normalizeForSearch(texts.join(' ').slice(0, SEARCH_TEXT_LENGTH));

// The separator sorts before a space, which puts "Ann" before "Ann Lee".
const createAlphabeticalSortKey = (text, id) =>
  `${createSearchText(text).slice(0, SORT_TEXT_LENGTH)}\t${id}`;

export const listJobFileIds = document => {
  const { audioId, photoIds = [] } = document?.jobInput ?? {};
  return [audioId, ...photoIds].filter(Boolean);
};

/** `getSortKey` gives the same key for a record and for its summary. */
export const INDEX_DEFINITIONS = {
  clients: {
    getSortKey: ({ name, id }) => createAlphabeticalSortKey(name, id),
    summarizeRecord: ({ id, name, email, phone, address }) => ({
      id,
      name,
      email,
      phone,
      address,
      searchText: createSearchText(name, email, phone),
    }),
  },
  documents: {
    isDescending: true,
    getSortKey: ({ issueDate, createdAt, id }) =>
      `${issueDate} ${String(createdAt).padStart(TIMESTAMP_DIGITS, '0')} ${id}`,
    summarizeRecord: (document, sourceEstimate) => {
      const summary = summarizeDocument(document, { sourceEstimate });
      // Not a spread: frozen spread copies share no hidden class, which slows search.
      return Object.assign(summary, {
        searchText: createSearchText(summary.clientName, summary.number),
        attachmentIds: [
          ...document.printedPhotoIds,
          ...listJobFileIds(document),
        ],
      });
    },
  },
  // Completion and drafting read the whole price book, so nothing is left out.
  prices: {
    getSortKey: ({ description, id }) =>
      createAlphabeticalSortKey(description, id),
    summarizeRecord: price => ({
      id: price.id,
      description: price.description,
      unit: price.unit,
      unitPrice: price.unitPrice,
      currency: price.currency,
      aliases: price.aliases,
      useCount: price.useCount,
      lastUsedAt: price.lastUsedAt,
      searchText: createSearchText(price.description, ...price.aliases),
    }),
  },
};

export const INDEXED_COLLECTIONS = Object.keys(INDEX_DEFINITIONS);

export const sortInIndexOrder = (collection, records) =>
  sortByKey(records, INDEX_DEFINITIONS[collection]);
