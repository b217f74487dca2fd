import { selectSession } from '../../store/index.js';
import { closeAccount } from './accountLifecycle.js';

/**
 * Does not wait: on a hanging connection the auth SDK takes a minute to answer.
 * Until it has signed out, `signedOutUid` keeps its user from reopening the
 * account, and each launch tries again.
 */
export const requestAuthSignOut = auth => {
  Promise.allSettled([auth.signOut()]);
};

/** The account's records and unsynced changes stay on the phone for its next sign-in. */
export const signOut =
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
