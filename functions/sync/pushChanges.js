import { UserFacingError, isSameVersion } from '@chalkbill/core';

import { checkRecord } from './checkRecord.js';
import { assignUnusedNumber } from './numberLedger.js';
import { runRecordTransaction } from './recordTransaction.js';
import { storeChange } from './storeChange.js';

// A lone surrogate has no UTF-8 form, so Firestore cannot store it.
const toWellFormedJson = value =>
  JSON.parse(JSON.stringify(value), (_, item) =>
    typeof item === 'string' ? item.toWellFormed() : item,
  );

const parseIncomingRecord = (uid, { collection, record }) => {
  checkRecord(collection, record);
  if (record.userId !== uid) {
    throw new UserFacingError('wrong-owner', 'It belongs to another account.');
  }
  return toWellFormedJson(record);
};

const renumberDuplicate = async (transaction, documentId) => {
  const document = await transaction.getRecord('documents', documentId);
  if (document?.hasDuplicateNumber && !document.deleted) {
    const renumbered = await assignUnusedNumber(transaction, document);
    await transaction.putRecord('documents', renumbered);
  }
};

/**
 * Stores `changes` in one transaction. Resolves to `refusals`, each with the
 * `index` of its change, and `knownSequences`: the changes that were stored
 * exactly as sent, which the caller need not receive back.
 */
export const pushChanges = async (services, uid, { changes, renumberIds }) => {
  if (changes.length === 0 && renumberIds.length === 0) {
    return { refusals: [], knownSequences: new Set() };
  }
  const toRefusal = (index, error) => {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    return { index, code: error.code, message: error.message };
  };

  const validChanges = [];
  const validationRefusals = [];
  changes.forEach((change, index) => {
    try {
      const record = parseIncomingRecord(uid, change);
      validChanges.push({ index, collection: change.collection, record });
    } catch (error) {
      validationRefusals.push(toRefusal(index, error));
    }
  });

  return runRecordTransaction(services, uid, async transaction => {
    const refusals = [...validationRefusals];
    const knownSequences = new Set();
    await transaction.prefetchChanges(validChanges);
    for (const { index, collection, record } of validChanges) {
      try {
        const result = await storeChange(transaction, collection, record);
        if (result.sequence !== null && isSameVersion(result.record, record)) {
          knownSequences.add(result.sequence);
        }
      } catch (error) {
        refusals.push(toRefusal(index, error));
      }
    }
    for (const documentId of renumberIds) {
      await renumberDuplicate(transaction, documentId);
    }
    return { refusals, knownSequences };
  });
};
