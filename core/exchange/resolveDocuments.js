import { applyLiveSnapshots, deriveDocumentState } from '../documents/index.js';

const indexById = records =>
  new Map(records.map(record => [record.id, record]));

export const compareDates = (a, b) => Number(a > b) - Number(a < b);

/** Returns each document as the app shows it, with its state and source estimate, oldest first. */
export const resolveDocuments = (
  { profile, clients, documents },
  { today, mapItems },
) => {
  const clientsById = indexById(clients);
  const documentsById = indexById(documents);
  const sortedDocuments = [...documents].sort(
    (a, b) =>
      compareDates(a.issueDate, b.issueDate) || a.createdAt - b.createdAt,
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
