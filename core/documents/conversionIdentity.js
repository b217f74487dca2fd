import { deriveId } from '../ids/index.js';

// Earlier than any real stamp, so an untouched conversion loses every merge to an edit or a delete.
export const UNTOUCHED_UPDATED_AT = 0;

export const deriveInvoiceId = estimateId => deriveId('invoice', estimateId);

export const isUntouchedConversion = document =>
  document.updatedAt === UNTOUCHED_UPDATED_AT;
