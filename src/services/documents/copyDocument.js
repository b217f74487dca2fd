import * as core from '@chalkbill/core';

import { isLiveRecord } from '../../repositories/index.js';
import { runDocumentTransaction } from './documentContext.js';
import { writeDocument } from './saveDocument.js';

/** Resolves to the invoice. A second tap gets the one that the first made. */
export const convertEstimate = id =>
  runDocumentTransaction(id, async (stored, context, transaction) => {
    const existingInvoice = await transaction.loadRecord(
      'documents',
      core.deriveInvoiceId(id),
    );
    if (isLiveRecord(existingInvoice)) {
      return existingInvoice;
    }
    if (existingInvoice) {
      throw new core.UserFacingError(
        'already-converted',
        "This estimate's invoice was deleted. Duplicate the estimate to bill it again.",
      );
    }
    const { estimate, invoice, profile } = core.convertEstimate(
      stored,
      context,
    );
    await transaction.saveStampedRecord('profile', profile);
    await transaction.saveStampedRecord('documents', estimate);
    return transaction.saveStampedRecord('documents', invoice);
  });

export const duplicateDocument = id =>
  runDocumentTransaction(id, (document, context, transaction) =>
    writeDocument(transaction, core.duplicateDocument(document, context)),
  );
