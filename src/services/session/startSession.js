import { getToday } from '@chalkbill/core';

import { getErrorMessage } from '../../config/errorMessages.js';
import {
  appearanceChanged,
  connectivityChanged,
  dateChanged,
  selectSession,
  selectToday,
  sessionClosed,
  sessionFailed,
  signInLost,
  userRefreshed,
} from '../../store/index.js';
import { reportBackgroundError } from '../records/index.js';
import { finishErasure, openAccount } from './accountLifecycle.js';
import { eraseDeletedAccounts } from './deleteAccount.js';
import { requestAuthSignOut } from './requestAuthSignOut.js';

// A timer set for midnight would miss a suspended app and a change of time zone.
const DATE_POLL_INTERVAL_MS = 5000;

/** Opens the account that was last signed in, without waiting for the network. */
export const openSavedSession =
  () =>
  (dispatch, getState, { deviceRepository, runSessionChange }) =>
    runSessionChange(async () => {
      try {
        const { appearance, erasingUids, user } =
          await deviceRepository.loadState();
        dispatch(appearanceChanged(appearance));
        await dispatch(user ? openAccount(user) : sessionClosed());
        // An erasure that fails stays listed, and the next launch tries again.
        await Promise.allSettled(
          erasingUids.map(uid => dispatch(finishErasure(uid))),
        );
      } catch (error) {
        dispatch(
          sessionFailed({ user: null, errorMessage: getErrorMessage(error) }),
        );
      }
    });

const applyAuthUser =
  authUser =>
  async (dispatch, getState, { auth, deviceRepository }) => {
    const { signedOutUid } = await deviceRepository.loadState();
    const sessionUser = selectSession(getState()).user;
    if (authUser === null) {
      if (sessionUser) {
        dispatch(signInLost());
      }
      await deviceRepository.updateState(() => ({ signedOutUid: null }));
    } else if (authUser.uid === signedOutUid) {
      requestAuthSignOut(auth);
    } else if (authUser.uid === sessionUser?.uid) {
      dispatch(userRefreshed(authUser));
      await deviceRepository.updateState(() => ({ user: authUser }));
    } else {
      await dispatch(openAccount(authUser));
    }
  };

const handleAuthChange =
  authUser =>
  async (dispatch, getState, { runSessionChange }) => {
    await runSessionChange(() => dispatch(applyAuthUser(authUser)));
    await dispatch(eraseDeletedAccounts());
  };

/** Opens the saved session, follows auth, connectivity and the date, and returns `stop`. */
export const startSession =
  () =>
  (dispatch, getState, { auth, connectivity, getTime }) => {
    dispatch(openSavedSession());
    const runInBackground = thunk =>
      dispatch(thunk).catch(error => dispatch(reportBackgroundError(error)));
    const unsubscribeAuth = auth.subscribe(authUser =>
      runInBackground(handleAuthChange(authUser)),
    );
    const unsubscribeConnectivity = connectivity.subscribe(isOnline => {
      dispatch(connectivityChanged(isOnline));
      runInBackground(eraseDeletedAccounts());
    });
    const dateTimer = setInterval(() => {
      const today = getToday(getTime());
      if (today !== selectToday(getState())) {
        dispatch(dateChanged(today));
      }
    }, DATE_POLL_INTERVAL_MS);

    return () => {
      unsubscribeAuth();
      unsubscribeConnectivity();
      clearInterval(dateTimer);
    };
  };
