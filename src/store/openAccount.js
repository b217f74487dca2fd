import { createStorageError } from '../repositories/index.js';

/**
 * The handle stays bound to one account and rejects once that account closes.
 * Work with several steps takes it once, so it cannot write into the next account.
 */
export const getOpenAccount =
  () =>
  (dispatch, getState, { accountRef }) => {
    if (!accountRef.current) {
      throw createStorageError('account-closed');
    }
    return accountRef.current;
  };

export const runTransaction = callback => async dispatch =>
  dispatch(getOpenAccount()).runTransaction(callback);

/** Dispatches `thunk` only if `uid` is still the open account. */
export const runForAccount = (uid, thunk) => dispatch => {
  if (dispatch(getOpenAccount()).uid !== uid) {
    throw createStorageError('account-closed');
  }
  return dispatch(thunk);
};
