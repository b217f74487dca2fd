import { applyLiveSnapshots, deriveDocumentState } from '../documents/index.js';
import { indexById } from '../ids/index.js';
import { compareStrings } from '../text/index.js';

/**
 * Returns each document as the app shows it, with its state and source estimate, oldest
 * first. A document that has a current summary in `summaries` is not hashed again.
 */
export const resolveDocuments = (
  { profile, clients, documents, summaries = [] },
  { today, mapBatches },
) => {
  const clientsById = indexById(clients);
  const documentsById = indexById(documents);
  const summariesById = indexById(summaries);
  const sortedDocuments = [...documents].sort(
    (a, b) =>
      compareStrings(a.issueDate, b.issueDate) || a.createdAt - b.createdAt,
  );
  const resolveDocument = document => {
    const client = clientsById.get(document.clientId);
    const sourceEstimate = documentsById.get(document.sourceEstimateId);
    return {
      document: applyLiveSnapshots(document, { profile, client }),
      state: deriveDocumentState(document, {
        today,
        sourceEstimate,
        changedSinceSent: summariesById.get(document.id)?.changedSinceSent,
      }),
      sourceEstimate,
    };
  };
  return mapBatches(sortedDocuments, batch => batch.map(resolveDocument));
};
