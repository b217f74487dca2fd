import { getAccountToken, UserFacingError } from '@chalkbill/core';
import { GrpcStatus } from 'firebase-admin/firestore';

import { runTransaction } from './transactions.js';

/** The parent of all of an account's data. The document itself never exists. */
export const getUserRef = (firestore, uid) =>
  firestore.collection('users').doc(uid);

/**
 * The server-written marker: `{status: 'active' | 'deleting' | 'deleted'}`. While
 * active it also holds the `accountToken` by which the stores name the account.
 */
export const getMarkerRef = (firestore, uid) =>
  firestore.collection('accounts').doc(uid);

export const createAccountDeletedError = () =>
  new UserFacingError('account-deleted', 'This account has been deleted.');

/** Returns the marker's status, and creates the marker on the account's first call. */
export const ensureMarker = async ({ firestore }, uid) => {
  const markerRef = getMarkerRef(firestore, uid);
  const marker = await markerRef.get();
  if (marker.exists) {
    return marker.get('status');
  }
  try {
    // create() cannot overwrite the marker of a concurrent deletion.
    await markerRef.create({
      status: 'active',
      accountToken: getAccountToken(uid),
    });
    return 'active';
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
    return (await markerRef.get()).get('status');
  }
};

/**
 * Runs `update` in a transaction that also reads the account's marker, so that
 * no write can commit once the account's deletion has begun.
 */
export const runAccountTransaction = ({ firestore }, uid, update) =>
  runTransaction(firestore, async transaction => {
    const marker = await transaction.get(getMarkerRef(firestore, uid));
    if (marker.get('status') !== 'active') {
      throw createAccountDeletedError();
    }
    return update(transaction);
  });
