import {
  applyLiveSnapshots,
  createSearchMatcher,
  deriveDocumentState,
  getDashboardFigures,
  isOverdue,
  matchesStatus,
} from '@chalkbill/core';
import { createSelector } from '@reduxjs/toolkit';

import { createSearchText } from '../repositories/index.js';
import {
  selectIndex,
  selectProfile,
  selectRecord,
  selectRollup,
} from './accountSlice.js';
import { selectClientsById } from './clientSelectors.js';
import { selectToday } from './deviceSlice.js';
import { scanIndex } from './listSelectors.js';

// Keeps each renamed row's identity stable, so that lists do not re-render it.
const renamedRows = new WeakMap();

const applyLiveClientName = (summary, clientsById) => {
  const client =
    summary.status === 'Draft' && clientsById.get(summary.clientId);
  if (!client || client.name === summary.clientName) {
    return summary;
  }
  if (renamedRows.get(summary)?.clientName !== client.name) {
    renamedRows.set(summary, {
      ...summary,
      clientName: client.name,
      searchText: createSearchText(client.name, summary.number),
    });
  }
  return renamedRows.get(summary);
};

const createRowFilter = (criteria, today) => {
  const { type, status, clientId, query = '' } = criteria;
  const matchesQuery = createSearchMatcher(query);
  return row =>
    (!type || row.type === type) &&
    (!clientId || row.clientId === clientId) &&
    (!status || matchesStatus(row, status)) &&
    (!criteria.isOverdue || isOverdue(row, today)) &&
    matchesQuery(row.searchText);
};

const compareDueDates = (left, right) =>
  Number(left.dueDate > right.dueDate) - Number(left.dueDate < right.dueDate);

/** `criteria` is {type, status, clientId, isOverdue, query, limit}, all optional. */
export const selectDocumentRows = createSelector(
  [
    state => selectIndex(state, 'documents'),
    selectClientsById,
    selectToday,
    (_, criteria) => criteria,
  ],
  (index, clientsById, today, criteria) => {
    const scan = {
      toRow: summary => applyLiveClientName(summary, clientsById),
      isMatch: createRowFilter(criteria, today),
    };
    if (!criteria.isOverdue) {
      return scanIndex(index, { ...scan, limit: criteria.limit });
    }
    const { rows, isLoading } = scanIndex(index, scan);
    return {
      rows: rows.sort(compareDueDates).slice(0, criteria.limit),
      isLoading,
    };
  },
);

export const selectDashboardFigures = createSelector(
  [selectRollup, selectToday, state => selectProfile(state)?.currency],
  (rollup, today, defaultCurrency) =>
    getDashboardFigures(rollup, { today, defaultCurrency }),
);

const selectDocument = (state, id) => selectRecord(state, 'documents', id);

const selectDocumentClient = (state, id) =>
  selectRecord(state, 'clients', selectDocument(state, id)?.clientId);

const selectSourceEstimate = (state, id) =>
  selectDocument(state, selectDocument(state, id)?.sourceEstimateId);

export const selectIsDocumentLoaded = (state, id) =>
  [selectDocument, selectDocumentClient, selectSourceEstimate].every(
    select => select(state, id) !== undefined,
  );

const MISSING_DOCUMENT = { document: null, state: null, sourceEstimate: null };

/** A loaded document as it is shown and printed, with its derived state. */
export const selectDocumentView = createSelector(
  [
    selectDocument,
    selectProfile,
    selectDocumentClient,
    selectSourceEstimate,
    selectToday,
  ],
  (document, profile, client = null, sourceEstimate = null, today) =>
    document
      ? {
          document: applyLiveSnapshots(document, { profile, client }),
          state: deriveDocumentState(document, { today, sourceEstimate }),
          sourceEstimate,
        }
      : MISSING_DOCUMENT,
);
