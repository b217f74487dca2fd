import { UserFacingError } from '@chalkbill/core';

import { selectIsOnline, selectSession } from '../../store/index.js';
import {
  addUid,
  closeAccount,
  finishErasure,
  removeUid,
} from './accountLifecycle.js';
import { requestAuthSignOut } from './requestAuthSignOut.js';

/** Erases an account that the server has deleted: its records, queue and files. */
export const eraseAccount =
  uid =>
  (dispatch, getState, { auth, deviceRepository, runSessionChange }) =>
    runSessionChange(async () => {
      const isSignedIn = selectSession(getState()).user?.uid === uid;
      await deviceRepository.updateState(state => ({
        erasingUids: addUid(state.erasingUids, uid),
        deletionRequestedUids: removeUid(state.deletionRequestedUids, uid),
        ...(isSignedIn && { user: null, signedOutUid: uid }),
      }));
      if (isSignedIn) {
        await dispatch(closeAccount());
        requestAuthSignOut(auth);
      }
      await dispatch(finishErasure(uid));
    });

const withdrawDeletionRequest = (deviceRepository, uid) =>
  deviceRepository.updateState(({ deletionRequestedUids }) => ({
    deletionRequestedUids: removeUid(deletionRequestedUids, uid),
  }));

/** If the user still exists, the deletion never ran, and a later lost sign-in must not erase. */
export const checkDeletionRequest =
  uid =>
  async (dispatch, getState, { auth, deviceRepository }) => {
    const [{ value: user }] = await Promise.allSettled([auth.refreshUser()]);
    if (user?.uid === uid) {
      await withdrawDeletionRequest(deviceRepository, uid);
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

/** The request is noted first, because the reply can be lost after the server has acted. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { api, deviceRepository }) => {
    assertCanReachAccount(getState());
    const { uid } = selectSession(getState()).user;
    await deviceRepository.updateState(({ deletionRequestedUids }) => ({
      deletionRequestedUids: addUid(deletionRequestedUids, uid),
    }));
    await api.deleteAccount();
    await dispatch(eraseAccount(uid));
  };
