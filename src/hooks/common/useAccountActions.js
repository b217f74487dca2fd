import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { runForAccount, selectAccountUid } from '../../store/index.js';

/**
 * Binds a module-level object of thunk creators to the open account. Work that
 * outlives a sign-out is refused instead of reaching the next account.
 */
export const useAccountActions = thunkCreators => {
  const dispatch = useDispatch();
  const uid = useSelector(selectAccountUid);
  return useMemo(
    () =>
      Object.fromEntries(
        Object.entries(thunkCreators).map(([name, createThunk]) => [
          name,
          (...args) => dispatch(runForAccount(uid, createThunk(...args))),
        ]),
      ),
    [dispatch, thunkCreators, uid],
  );
};
