import { applyLiveSnapshots, deriveDocumentState } from '../documents/index.js';
import { indexById } from '../ids/index.js';
import { compareStrings } from '../text/index.js';

/** Returns each document as the app shows it, with its state and source estimate, oldest first. */
export const resolveDocuments = (
  { profile, clients, documents },
  { today, mapItems },
) => {
  const clientsById = indexById(clients);
  const documentsById = indexById(documents);
  const sortedDocuments = [...documents].sort(
    (a, b) =>
      compareStrings(a.issueDate, b.issueDate) || a.createdAt - b.createdAt,
  );
  return mapItems(sortedDocuments, document => {
    const client = clientsById.get(document.clientId);
    const sourceEstimate = documentsById.get(document.sourceEstimateId);
    return {
      document: applyLiveSnapshots(document, { profile, client }),
      state: deriveDocumentState(document, { today, sourceEstimate }),
      sourceEstimate,
    };
  });
};
