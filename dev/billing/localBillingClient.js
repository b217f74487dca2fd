import { createDeviceError } from '../../src/device/errors.js';
import { createLocalReceipt, LOCAL_STORE } from './receipts.js';

export const PURCHASE_KEY = 'localStore.purchase';

const TRIAL = { unit: 'day', count: 3 };
const DAY_COUNTS = { yearly: 365, weekly: 7 };
const PLANS = [
  { id: 'yearly', price: 79.99, displayPrice: '$79.99' },
  { id: 'weekly', price: 4.99, displayPrice: '$4.99' },
];

/**
 * A store with two fixed plans, whose account holds its latest purchase.
 * @param storage holds the store account: `{getItem, setItem}`
 * @param chooseOutcome resolves to 'succeed', 'cancel', 'fail' or 'pending'
 * @param showMessage stands in for the store's own pages
 */
export const createLocalBillingClient = ({
  storage,
  chooseOutcome,
  showMessage,
}) => {
  const listeners = new Set();
  const readPurchase = async () =>
    JSON.parse(await storage.getItem(PURCHASE_KEY));
  const writePurchase = async storePurchase =>
    storage.setItem(PURCHASE_KEY, JSON.stringify(storePurchase));
  const isEligibleForTrial = async () => (await readPurchase()) === null;

  return {
    store: LOCAL_STORE,

    getPlans: async () => {
      const trial = (await isEligibleForTrial()) ? TRIAL : null;
      return PLANS.map(plan => ({ ...plan, trial }));
    },

    requestPurchase: async (planId, accountToken) => {
      const outcome = await chooseOutcome();
      if (outcome === 'cancel') {
        return { status: 'cancelled' };
      }
      if (outcome === 'fail') {
        throw createDeviceError('purchase-failed');
      }
      const inTrial = await isEligibleForTrial();
      const isPending = outcome === 'pending';
      const storePurchase = {
        receipt: createLocalReceipt({
          plan: planId,
          accountToken,
          inTrial,
          dayCount: inTrial ? TRIAL.count : DAY_COUNTS[planId],
        }),
        isPending,
        isFinished: false,
      };
      await writePurchase(storePurchase);
      return { status: isPending ? 'pending' : 'purchased', storePurchase };
    },

    listPurchases: async () => [await readPurchase()].filter(Boolean),

    refreshPurchases: async () => true,

    finishPurchase: storePurchase =>
      writePurchase({ ...storePurchase, isFinished: true }),

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    openManagementPage: async () =>
      showMessage("A release opens the store's subscription page here."),

    /** Simulates the store receiving a pending payment. */
    approvePendingPurchase: async () => {
      const storePurchase = await readPurchase();
      if (storePurchase?.isPending) {
        await writePurchase({ ...storePurchase, isPending: false });
        listeners.forEach(listener => listener());
      }
    },
  };
};
