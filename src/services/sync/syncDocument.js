import { UserFacingError } from '@chalkbill/core';

import { getOpenAccount } from '../../store/index.js';
import { getNoticeId } from './notices.js';
import { runSync } from './runSync.js';

/** Resolves to null if the document changed again and needs another run. */
const readSettledDocument = async (transaction, documentId) => {
  const document = await transaction.getRecord('documents', documentId);
  if (!document || document.deleted) {
    throw new UserFacingError('not-found', 'This document has been deleted.');
  }
  const entry = transaction.getQueueEntry('documents', documentId);
  if (entry === null) {
    return document;
  }
  const refusal = transaction.getLocal(
    getNoticeId('refused', 'documents', documentId),
  );
  if (refusal?.revision === entry.revision) {
    throw new UserFacingError(
      'sync-refused',
      `${refusal.recordLabel} couldn't sync. ${refusal.reason}`,
    );
  }
  return null;
};

/** Resolves to the stored document once the server holds it and has settled its number. */
export const syncDocument = documentId => async dispatch => {
  const account = dispatch(getOpenAccount());
  let document = null;
  while (document === null) {
    await dispatch(runSync(account));
    document = await account.runTransaction(transaction =>
      readSettledDocument(transaction, documentId),
    );
  }
  return document;
};
