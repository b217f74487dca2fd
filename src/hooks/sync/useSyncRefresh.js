import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { syncNow } from '../../services/sync/index.js';

/** `isRefreshing` covers only a sync that the user asked for, not a background one. */
export const useSyncRefresh = () => {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  }, [dispatch]);

  return { isRefreshing, refresh };
};
