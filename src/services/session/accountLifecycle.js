// Callers hold `runSessionChange`, so at most one of these runs at a time.

import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';

import { getErrorMessage } from '../../config/errorMessages.js';
import {
  INDEXED_COLLECTIONS,
  eraseAccountData,
  openAccountRepository,
} from '../../repositories/index.js';
import {
  accountChanged,
  accountClosed,
  accountOpened,
  selectLocalValue,
  sessionClosed,
  sessionFailed,
  sessionOpened,
} from '../../store/index.js';
import {
  reportBackgroundError,
  reportUnreadableValue,
  setLocalValue,
} from '../records/index.js';
import { LOCAL_NAMES } from '../sync/localNames.js';

export const removeUid = (uids, uid) => uids.filter(other => other !== uid);

export const addUid = (uids, uid) => [...removeUid(uids, uid), uid];

export const closeAccount =
  () =>
  async (dispatch, getState, { accountRef }) => {
    await accountRef.current?.close();
    accountRef.current = null;
    dispatch(sessionClosed());
    dispatch(accountClosed());
  };

const loadRemainingPages = account => async dispatch => {
  try {
    for (const collection of INDEXED_COLLECTIONS) {
      await account.loadSummaries(collection);
    }
  } catch (error) {
    dispatch(reportBackgroundError(error));
  }
};

/** The pages between a restore's first and last share renders; other changes show at once. */
const publishAccountChange = change => (dispatch, getState) => {
  const previousProgress = selectLocalValue(
    getState(),
    LOCAL_NAMES.restoreProgress,
  );
  const progress = change.snapshot.local[LOCAL_NAMES.restoreProgress];
  const isIntermediatePage =
    Boolean(previousProgress && progress) && progress !== previousProgress;
  dispatch({
    ...accountChanged(change),
    meta: { [SHOULD_AUTOBATCH]: isIntermediatePage },
  });
};

/** Opens `user`'s data from this phone alone. A failure becomes the session's status. */
export const openAccount =
  (user, { isNewAccount = false, isPasswordOffered = false } = {}) =>
  async (dispatch, getState, extra) => {
    const { accountRef, deviceRepository, getTime, storage } = extra;
    if (accountRef.current) {
      await dispatch(closeAccount());
    }
    try {
      const { deviceId } = await deviceRepository.updateState(state => ({
        user,
        signedOutUid: null,
        storedUids: addUid(state.storedUids, user.uid),
      }));
      const { account, snapshot, profile, isProfileUnreadable } =
        await openAccountRepository({
          storage,
          identity: { uid: user.uid, deviceId, getTime },
          onChange: change => dispatch(publishAccountChange(change)),
          onProblem: problem => dispatch(reportUnreadableValue(problem)),
        });
      accountRef.current = account;
      dispatch(accountOpened({ uid: user.uid, snapshot, profile }));
      if (isNewAccount) {
        await dispatch(setLocalValue('hasCheckedProfile', true));
      }
      if (isProfileUnreadable) {
        await dispatch(setLocalValue('hasCheckedProfile', false));
      }
      dispatch(sessionOpened({ user, isPasswordOffered }));
      dispatch(loadRemainingPages(account));
    } catch (error) {
      dispatch(sessionFailed({ user, errorMessage: getErrorMessage(error) }));
    }
  };

/** `uid` stays in `erasingUids` until this ends, so a launch can resume it. */
export const finishErasure =
  uid =>
  async (dispatch, getState, { deviceRepository, mediaStore, storage }) => {
    await eraseAccountData(storage, uid);
    await mediaStore.removeAll(uid);
    await deviceRepository.updateState(({ erasingUids }) => ({
      erasingUids: removeUid(erasingUids, uid),
    }));
  };
