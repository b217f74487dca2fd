import { deriveId } from '../ids/index.js';

/** The iOS bundle id and the Android package name. */
export const APP_ID = 'com.chalkbill.app';

/** Product ids by plan id, the same in both stores. */
export const PRODUCT_IDS = Object.freeze({
  yearly: 'chalkbill.pro.yearly',
  weekly: 'chalkbill.pro.weekly',
});

export const findPlanId = productId =>
  Object.keys(PRODUCT_IDS).find(planId => PRODUCT_IDS[planId] === productId) ??
  null;

/** Identifies an account to the stores. Apple accepts only a UUID. */
export const getAccountToken = uid => deriveId('purchase-account', uid);
