import {
  MAX_RECEIPT_LENGTH,
  verifyPurchaseRequestSchema,
} from '@chalkbill/core';

import { applyReport, getVerifier } from './billing/applyReport.js';
import { createPurchaseError } from './billing/errors.js';
import { toEntitlement } from './billing/subscriptionState.js';
import { readAccount } from './lib/usage.js';

/** Resolves only if the receipt's subscription is active and the caller's. Idempotent. */
export const verifyPurchase = {
  schema: verifyPurchaseRequestSchema,
  maxRequestBytes: 2 * MAX_RECEIPT_LENGTH,
  options: { timeoutSeconds: 60, memory: '512MiB' },
  handler: async ({ data: { store, receipt }, uid, services }) => {
    const verifier = getVerifier(services, store);
    const report = await verifier.verifyReceipt(receipt, services.now());
    const { ownerUid, subscription } = await applyReport(services, {
      store,
      report,
      claimantUid: uid,
    });

    if (subscription.period.status === 'pending') {
      throw createPurchaseError('purchase-pending');
    }
    if (!toEntitlement(subscription, services.now()).pro) {
      throw createPurchaseError('purchase-ended');
    }
    if (ownerUid !== uid) {
      throw createPurchaseError('purchase-other-account');
    }
    const { entitlement } = await readAccount(services, uid);
    return { entitlement };
  },
};
