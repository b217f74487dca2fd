import { useSelector } from 'react-redux';

import { selectRestoreProgress } from '../../services/sync/index.js';
import { useSyncRefresh } from './useSyncRefresh.js';

export const useRestoreProgress = () => {
  const progress = useSelector(selectRestoreProgress);
  const { isRefreshing, refresh } = useSyncRefresh();
  return { ...progress, isRetrying: isRefreshing, retry: refresh };
};
