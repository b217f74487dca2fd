import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectLastSyncedAt } from '../../services/sync/index.js';

/** Dispatches `load(id)` when `isMissing` turns true, and after each sync while it stays true. */
export const useLoader = (load, id, isMissing) => {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState(null);
  // A sync replaces an unreadable record with the server's copy.
  const lastSyncedAt = useSelector(state =>
    isMissing ? selectLastSyncedAt(state) : null,
  );

  useEffect(() => {
    if (!isMissing) {
      return;
    }
    // Once the record has arrived, storing the outcome would only repeat the render.
    let isCurrent = true;
    const settleLoad = error => isCurrent && setOutcome({ id, error });
    dispatch(load(id)).then(() => settleLoad(null), settleLoad);
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, isMissing, lastSyncedAt, load]);

  const isSettled = outcome?.id === id;
  return {
    isLoading: isMissing && !isSettled,
    error: isMissing && isSettled ? outcome.error : null,
  };
};
