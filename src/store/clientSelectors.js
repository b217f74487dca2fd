import { createSelector } from '@reduxjs/toolkit';

import { selectIndex } from './accountSlice.js';

export const selectClientsById = createSelector(
  [state => selectIndex(state, 'clients')],
  ({ pages }) => {
    const clientsById = new Map();
    for (const page of pages) {
      page.summaries?.forEach(client => clientsById.set(client.id, client));
    }
    return clientsById;
  },
);

/** The clients of the newest documents, then others in alphabetical order. */
export const selectRecentClients = createSelector(
  [
    state => selectIndex(state, 'documents').pages[0]?.summaries,
    state => selectIndex(state, 'clients').pages[0]?.summaries,
    selectClientsById,
    (_, count) => count,
  ],
  (newestDocuments = [], firstClients = [], clientsById, count) => {
    const recentClients = newestDocuments
      .map(({ clientId }) => clientsById.get(clientId))
      .filter(Boolean);
    return [...new Set([...recentClients, ...firstClients])].slice(0, count);
  },
);
