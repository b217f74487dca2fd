import { UserFacingError } from '@chalkbill/core';

import {
  selectIsOnline,
  selectSession,
  syncFailed,
} from '../../store/index.js';
import {
  addUid,
  closeAccount,
  finishErasure,
  removeUid,
} from './accountLifecycle.js';
import { requestAuthSignOut } from './requestAuthSignOut.js';

// useRemoteDeletionNotice tells the owner why the account closes.
const ACCOUNT_DELETED_ERROR = {
  code: 'account-deleted',
  message: 'This account has been deleted.',
};

/** Erases an account that the server has deleted: its records, queue and files. */
export const eraseAccount =
  uid =>
  (dispatch, getState, { auth, deviceRepository, runSessionChange }) =>
    runSessionChange(async () => {
      const isSignedIn = selectSession(getState()).user?.uid === uid;
      await deviceRepository.updateState(state => ({
        erasingUids: addUid(state.erasingUids, uid),
        storedUids: removeUid(state.storedUids, uid),
        ...(isSignedIn && { user: null, signedOutUid: uid }),
      }));
      if (isSignedIn) {
        await dispatch(closeAccount());
        requestAuthSignOut(auth);
      }
      await dispatch(finishErasure(uid));
    });

const isAccountDeleted = async (api, uid) => {
  try {
    return (await api.checkAccount({ uid })).isDeleted;
  } catch {
    // The next launch or reconnection asks again.
    return false;
  }
};

/**
 * Erases each stored account that has no sign-in to sync with, if the server says
 * that it was deleted. A lost sign-in alone proves nothing: the Auth SDK reports a
 * deletion, a revocation and a password change as the same error.
 */
export const eraseDeletedAccounts =
  () =>
  async (dispatch, getState, { api, deviceRepository }) => {
    if (!selectIsOnline(getState())) {
      return;
    }
    const { storedUids, user } = await deviceRepository.loadState();
    const uids = selectSession(getState()).isSignInLost
      ? storedUids
      : removeUid(storedUids, user?.uid);
    for (const uid of uids) {
      if (await isAccountDeleted(api, uid)) {
        if (selectSession(getState()).user?.uid === uid) {
          dispatch(syncFailed(ACCOUNT_DELETED_ERROR));
        }
        await dispatch(eraseAccount(uid));
      }
    }
  };

const assertCanReachAccount = state => {
  if (!selectIsOnline(state)) {
    throw new UserFacingError(
      'offline',
      'Offline. Connect to delete your account.',
    );
  }
  if (selectSession(state).isSignInLost) {
    throw new UserFacingError(
      'unauthenticated',
      'Sign in again to delete your account.',
    );
  }
};

export const deleteAccount =
  () =>
  async (dispatch, getState, { api }) => {
    assertCanReachAccount(getState());
    const { uid } = selectSession(getState()).user;
    await api.deleteAccount();
    await dispatch(eraseAccount(uid));
  };
