import {
  PROFILE_ID,
  UserFacingError,
  applyLiveSnapshots,
  deriveDocumentState,
} from '@chalkbill/core';

import { isLiveRecord } from '../../repositories/index.js';
import { runTransaction } from '../../store/index.js';

/** The `context` argument of core's document rules. */
export const readDocumentContext = async (transaction, document) => {
  const [profile, client, sourceEstimate] = await Promise.all([
    transaction.getRecord('profile', PROFILE_ID),
    transaction.findLiveRecord('clients', document.clientId),
    transaction.findLiveRecord('documents', document.sourceEstimateId),
  ]);
  return { ...transaction.getClock(), profile, client, sourceEstimate };
};

export const loadLiveDocument = async (transaction, id) => {
  const document = await transaction.loadRecord('documents', id);
  if (!isLiveRecord(document)) {
    throw new UserFacingError('not-found', 'This document has been deleted.');
  }
  return document;
};

/** Runs `callback(document, context, transaction)` on the stored version of a document. */
export const runDocumentTransaction = (id, callback) =>
  runTransaction(async transaction => {
    const document = await loadLiveDocument(transaction, id);
    const context = await readDocumentContext(transaction, document);
    return callback(document, context, transaction);
  });

export const readDocument = id =>
  runDocumentTransaction(id, (document, context) => ({
    document: applyLiveSnapshots(document, context),
    state: deriveDocumentState(document, context),
    sourceEstimate: context.sourceEstimate,
  }));

/** Puts a document, its client and its source estimate in Redux. */
export const loadDocument = id =>
  runTransaction(async transaction => {
    const document = await transaction.loadRecord('documents', id);
    if (isLiveRecord(document)) {
      await readDocumentContext(transaction, document);
    }
  });
