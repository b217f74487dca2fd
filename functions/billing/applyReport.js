import { createPurchaseError } from './errors.js';
import { recordPurchase } from './purchaseRecords.js';

// No later report can outrank this `startedAt`.
const REPLACED_PERIOD = {
  status: 'ended',
  startedAt: Number.MAX_SAFE_INTEGER,
  expiresAt: 0,
};

/**
 * A verifier's `verifyReceipt(receipt, now)` resolves to a report:
 * `{subscriptionId, accountToken, period, renewal, replacedSubscriptionId?}`.
 */
export const getVerifier = ({ purchaseVerifiers }, store) => {
  if (!Object.hasOwn(purchaseVerifiers, store)) {
    throw createPurchaseError('purchase-invalid');
  }
  return purchaseVerifiers[store];
};

/** Records `report`, and retires the subscription that it replaces, if any. */
export const applyReport = async (services, { store, report, claimantUid }) => {
  const result = await recordPurchase(services, { store, report, claimantUid });
  if (report.replacedSubscriptionId) {
    await recordPurchase(services, {
      store,
      report: {
        subscriptionId: report.replacedSubscriptionId,
        accountToken: null,
        period: { ...report.period, ...REPLACED_PERIOD },
        renewal: null,
      },
    });
  }
  return result;
};
