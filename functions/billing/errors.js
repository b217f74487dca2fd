import { UserFacingError } from '@chalkbill/core';

const MESSAGES = {
  'purchase-ended':
    "That subscription isn't active. It has ended, been refunded or is on hold: check it in the store.",
  'purchase-invalid':
    "The store didn't confirm that purchase, so you're still on the free plan. If you were charged, tap Restore purchases.",
  'purchase-other-account':
    'That subscription belongs to another Chalkbill account. Sign in to that account to use it.',
  'purchase-pending':
    'The store is still waiting for your payment. Pro switches on once it goes through.',
  unavailable: "Couldn't reach the store. Please try again.",
};

export const createPurchaseError = (code, cause) =>
  new UserFacingError(code, MESSAGES[code], { cause });
