import { runRecordTransaction } from './recordTransaction.js';
import { storeChange } from './storeChange.js';

/**
 * Adds `entry` to a document once, by its id. If the document has been deleted
 * meanwhile, the entry joins its tombstone and the sending phone undeletes it.
 */
export const appendActivity = (services, uid, documentId, entry) =>
  runRecordTransaction(services, uid, async transaction => {
    const document = await transaction.getRecord('documents', documentId);
    if (!document) {
      throw new Error(`documentId ${documentId} has no valid stored record.`);
    }
    if (!document.activity.some(({ id }) => id === entry.id)) {
      await storeChange(transaction, 'documents', {
        ...document,
        activity: [...document.activity, entry],
      });
    }
  });
