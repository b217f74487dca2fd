import { useSelector } from 'react-redux';

import { selectSyncStatus } from '../../services/sync/index.js';

export const useSyncStatus = () => useSelector(selectSyncStatus);
