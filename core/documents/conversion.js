import { UserFacingError } from '../errors/index.js';
import { deriveId } from '../ids/index.js';
import { pickFields } from '../schemas/pickFields.js';
import { assertActionAvailable } from './actions.js';
import { createEntry } from './activity.js';
import { UNTOUCHED_UPDATED_AT, deriveInvoiceId } from './conversionIdentity.js';
import { copyDocument } from './factories.js';
import { takeNextNumber } from './numbering.js';
import { appendEntry } from './snapshots.js';
import { deriveDocumentState } from './state.js';

/**
 * Converts an accepted estimate to a Draft invoice. Both new ids derive from the
 * estimate's, so concurrent conversions merge into one. Store the results without restamping.
 */
export const convertEstimate = (estimate, context) => {
  if (deriveDocumentState(estimate).outcome === 'converted') {
    throw new UserFacingError(
      'already-converted',
      'This estimate has already been converted to an invoice.',
    );
  }
  assertActionAvailable(estimate, 'convert', context);
  const { number, profile } = takeNextNumber(context.profile, 'invoice');
  const invoiceFields = {
    ...pickFields(estimate, ['supplyDate', 'orderNumber', 'printedPhotoIds']),
    id: deriveInvoiceId(estimate.id),
    updatedAt: UNTOUCHED_UPDATED_AT,
    // Empty, not absent: an edit of this version descends from no other phone's.
    versionVector: {},
    type: 'invoice',
    number,
    sourceEstimateId: estimate.id,
  };
  const invoice = copyDocument(estimate, invoiceFields, context);
  const entryFields = {
    id: deriveId('conversion', estimate.id),
    kind: 'converted',
    invoiceId: invoice.id,
  };
  const entry = createEntry(estimate, entryFields, context);
  return { estimate: appendEntry(estimate, entry, context), invoice, profile };
};
