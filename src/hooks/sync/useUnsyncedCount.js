import { useSelector } from 'react-redux';

import { selectQueuedCount } from '../../store/index.js';

export const useUnsyncedCount = () => useSelector(selectQueuedCount);
