import { selectQueuedCount, selectSession } from '../../store/index.js';
import { closeAccount } from './accountLifecycle.js';
import { eraseAccount } from './deleteAccount.js';
import { requestAuthSignOut } from './requestAuthSignOut.js';

const closeSession =
  () =>
  (dispatch, getState, { auth, deviceRepository, runSessionChange }) =>
    runSessionChange(async () => {
      const { user } = selectSession(getState());
      await deviceRepository.updateState(({ signedOutUid }) => ({
        user: null,
        signedOutUid: user?.uid ?? signedOutUid,
      }));
      await dispatch(closeAccount());
      requestAuthSignOut(auth);
    });

/**
 * The account's records and unsynced changes stay on the phone for its next sign-in.
 * After an unanswered deletion there may be none, so a fully synced copy is erased.
 */
export const signOut =
  () =>
  async (dispatch, getState, { deviceRepository }) => {
    const uid = selectSession(getState()).user?.uid;
    const { deletionRequestedUids } = await deviceRepository.loadState();
    const shouldErase =
      deletionRequestedUids.includes(uid) &&
      selectQueuedCount(getState()) === 0;
    await dispatch(shouldErase ? eraseAccount(uid) : closeSession());
  };
