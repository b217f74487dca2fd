import { getEntitlement } from './allowance.js';
import {
  getPlans,
  manageSubscription,
  purchase,
  restore,
  retryPurchases,
} from './purchases.js';

export {
  hasAccess,
  recordExport,
  selectCachedEntitlement,
  selectClockOffsetMs,
  selectFreeAllowance,
} from './allowance.js';

/**
 * Thunk creators over the `billingClient` that the entry point hands in. Its
 * methods, apart from `subscribe`, are async and reject with a UserFacingError:
 *
 * - `store`: the name of the server's verifier for its receipts
 * - `getPlans()`: `[{id, price, displayPrice, trial: {unit, count} | null}]`
 * - `requestPurchase(planId, accountToken)`: `{status, storePurchase}`, where
 *   `status` is 'purchased', 'pending', 'cancelled' or 'alreadyOwned'
 * - `listPurchases()`: store purchases, `[{receipt, isPending, isFinished}]`
 * - `refreshPurchases()`: may prompt for the store's password; false if cancelled
 * - `finishPurchase(storePurchase)`: idempotent
 * - `subscribe(listener)`: reports purchases that arrive outside
 *   `requestPurchase`, and returns the unsubscribe function
 * - `openManagementPage(planId)`
 */
export const BillingService = {
  getPlans,
  purchase,
  restore,
  getEntitlement,
  retryPurchases,
  manageSubscription,
};
