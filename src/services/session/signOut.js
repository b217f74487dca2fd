import { selectSession } from '../../store/index.js';
import { closeAccount } from './accountLifecycle.js';
import { requestAuthSignOut } from './requestAuthSignOut.js';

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
