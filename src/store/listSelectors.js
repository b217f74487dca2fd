import { createSearchMatcher } from '@chalkbill/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectIndex } from './accountSlice.js';

/**
 * The first `limit` rows of an index that pass `isMatch`. `isLoading` is true if
 * the scan reached a page that is not loaded before it had found that many.
 */
export const scanIndex = (
  index,
  { limit = Infinity, toRow = summary => summary, isMatch = () => true },
) => {
  const rows = [];
  for (const { summaries } of index.pages) {
    if (!summaries) {
      return { rows, isLoading: true };
    }
    for (const summary of summaries) {
      const row = toRow(summary);
      if (isMatch(row)) {
        rows.push(row);
      }
      if (rows.length >= limit) {
        return { rows, isLoading: false };
      }
    }
  }
  return { rows, isLoading: false };
};

export const selectAllSummaries = createSelector([selectIndex], index =>
  scanIndex(index, {}),
);

export const selectSearchResults = createSelector(
  [
    (state, { collection }) => selectIndex(state, collection),
    (_, criteria) => criteria,
  ],
  (index, { query, limit }) => {
    const matchesQuery = createSearchMatcher(query);
    return scanIndex(index, {
      limit,
      isMatch: row => matchesQuery(row.searchText),
    });
  },
);
