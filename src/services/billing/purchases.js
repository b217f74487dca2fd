import { getAccountToken, UserFacingError } from '@chalkbill/core';

import { getOpenAccount } from '../../store/index.js';
import { LOCAL_NAMES, syncNow } from '../sync/index.js';
import { getEntitlement } from './allowance.js';

const REFUSAL_CODES = [
  'purchase-ended',
  'purchase-invalid',
  'purchase-other-account',
  'purchase-pending',
];

const toVerificationError = error =>
  REFUSAL_CODES.includes(error.code)
    ? error
    : new UserFacingError(
        'purchase-unconfirmed',
        "We couldn't confirm your purchase yet. You won't pay twice: we'll try again, or you can tap Restore purchases.",
        { cause: error },
      );

// A purchase that fails to finish is listed as unfinished, and so is retried.
const tryFinishPurchase = (billingClient, storePurchase) =>
  billingClient.finishPurchase(storePurchase).catch(() => {});

const redeemPurchase =
  (account, storePurchase) =>
  async (dispatch, getState, { api, billingClient }) => {
    try {
      const { entitlement } = await api.verifyPurchase({
        store: billingClient.store,
        receipt: storePurchase.receipt,
      });
      await account.runTransaction(transaction =>
        transaction.setLocal(LOCAL_NAMES.entitlement, entitlement),
      );
    } catch (error) {
      // The server has verified and recorded it; iOS would replay it forever.
      if (error.code === 'purchase-ended') {
        await tryFinishPurchase(billingClient, storePurchase);
      }
      throw toVerificationError(error);
    }
    await tryFinishPurchase(billingClient, storePurchase);
  };

/** Rejects with the first error unless the server accepts at least one purchase. */
const redeemPurchases = (account, storePurchases) => async dispatch => {
  const errors = [];
  for (const storePurchase of storePurchases) {
    await dispatch(redeemPurchase(account, storePurchase)).catch(error =>
      errors.push(error),
    );
  }
  if (errors.length === storePurchases.length) {
    throw errors[0];
  }
  // A sync that was already in flight may have cached the previous entitlement.
  await dispatch(syncNow());
};

const redeemOwnedPurchases =
  account =>
  async (dispatch, getState, { billingClient }) => {
    const storePurchases = await billingClient.listPurchases();
    const paidPurchases = storePurchases.filter(({ isPending }) => !isPending);
    if (paidPurchases.length === 0) {
      return storePurchases.length > 0 ? 'pending' : 'notFound';
    }
    await dispatch(redeemPurchases(account, paidPurchases));
    return 'restored';
  };

export const getPlans =
  () =>
  (dispatch, getState, { billingClient }) =>
    billingClient.getPlans();

/** Resolves to 'purchased', or to one of the outcomes of `restore`. */
export const purchase =
  planId =>
  async (dispatch, getState, { billingClient }) => {
    const account = dispatch(getOpenAccount());
    const { status, storePurchase } = await billingClient.requestPurchase(
      planId,
      getAccountToken(account.uid),
    );
    if (status === 'alreadyOwned') {
      return dispatch(redeemOwnedPurchases(account));
    }
    if (status === 'purchased') {
      await dispatch(redeemPurchases(account, [storePurchase]));
    }
    return status;
  };

/** Resolves to 'restored', 'pending', 'notFound' or 'cancelled'. */
export const restore =
  () =>
  async (dispatch, getState, { billingClient }) => {
    const account = dispatch(getOpenAccount());
    const isRefreshed = await billingClient.refreshPurchases();
    return isRefreshed ? dispatch(redeemOwnedPurchases(account)) : 'cancelled';
  };

/**
 * Verifies unfinished purchases. Once Pro has lapsed it also verifies finished
 * ones, in case the server missed a renewal notification.
 */
export const retryPurchases =
  () =>
  async (dispatch, getState, { billingClient }) => {
    const account = dispatch(getOpenAccount());
    const { pro, expiresAt } = dispatch(getEntitlement());
    const hasLapsed = !pro && expiresAt !== null;
    const storePurchases = (await billingClient.listPurchases()).filter(
      ({ isPending, isFinished }) => !isPending && (hasLapsed || !isFinished),
    );
    if (storePurchases.length > 0) {
      await dispatch(redeemPurchases(account, storePurchases));
    }
  };

export const manageSubscription =
  () =>
  (dispatch, getState, { billingClient }) =>
    billingClient.openManagementPage(dispatch(getEntitlement()).plan);
