import {
  LIMITS,
  UserFacingError,
  getNumbering,
  isSameVersion,
  reconcileRecords,
} from '@chalkbill/core';

import { checkRecord } from './checkRecord.js';
import { settleNumber } from './numberLedger.js';

const checkDocumentCount = transaction => {
  if (transaction.getDocumentCount() >= LIMITS.documentCount) {
    const limit = LIMITS.documentCount.toLocaleString('en-US');
    throw new UserFacingError(
      'document-limit',
      `An account can hold up to ${limit} documents.`,
    );
  }
};

const resolveDocument = async (transaction, stored, incoming) => {
  let merged = incoming;
  if (stored) {
    // Only the server changes a stored document's number.
    merged = reconcileRecords(stored, { ...incoming, ...getNumbering(stored) });
    // Two valid versions can exceed a limit once their activity is combined.
    checkRecord('documents', merged);
  } else if (!incoming.deleted) {
    checkDocumentCount(transaction);
  }
  return settleNumber(transaction, merged, stored);
};

const resolveRecord = (transaction, collection, stored, incoming) => {
  if (collection === 'documents') {
    return resolveDocument(transaction, stored, incoming);
  }
  return stored ? reconcileRecords(stored, incoming) : incoming;
};

/**
 * Merges a valid record into the account. Resolves to `{record, sequence}`,
 * where `sequence` is null if the stored version already contained the change.
 */
export const storeChange = async (transaction, collection, incoming) => {
  const stored = await transaction.getRecord(collection, incoming.id);
  const record = await resolveRecord(transaction, collection, stored, incoming);
  const sequence =
    stored && isSameVersion(stored, record)
      ? null
      : await transaction.putRecord(collection, record);
  return { record, sequence };
};
