import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import {
  selectIsOnline,
  selectIsSyncing,
  selectLocalValue,
  selectLocalValues,
  selectQueuedCount,
  selectSession,
  selectStorageProblems,
  selectSyncError,
} from '../../store/index.js';
import { describeNotice } from './describeNotice.js';
import { LOCAL_NAMES } from './localNames.js';
import { NOTICE_PREFIX } from './notices.js';

const STATUS_LABELS = {
  savedLocally: 'Saved on this phone',
  syncing: 'Syncing',
  upToDate: 'Up to date',
  needsAttention: 'Needs attention',
};

// A weak signal is normal, and a retry is already scheduled.
export const isConnectionError = ({ code }) =>
  ['offline', 'timeout'].includes(code);

// The default memoizer keeps an entry for every timestamp and count that it sees.
// Comparing results stops an unrelated local value from causing a render.
const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
});

const createLocalSelector = name => state => selectLocalValue(state, name);

export const selectLastSyncedAt = createLocalSelector(LOCAL_NAMES.lastSyncedAt);

const selectStoredNotices = createSelector([selectLocalValues], values =>
  Object.keys(values)
    .filter(name => name.startsWith(NOTICE_PREFIX))
    .map(name => values[name])
    .sort((left, right) => right.createdAt - left.createdAt),
);

export const selectSyncNotices = createSelector(
  [selectStoredNotices],
  notices => notices.map(describeNotice),
);

const selectStatus = state => {
  const error = selectSyncError(state);
  if (
    selectSession(state).isSignInLost ||
    selectStorageProblems(state).length > 0 ||
    (error && !isConnectionError(error)) ||
    selectSyncNotices(state).some(notice => notice.actionLabel !== null)
  ) {
    return 'needsAttention';
  }
  if (selectIsSyncing(state)) {
    return 'syncing';
  }
  const isUpToDate =
    !error &&
    selectIsOnline(state) &&
    selectQueuedCount(state) === 0 &&
    selectLastSyncedAt(state) !== null;
  return isUpToDate ? 'upToDate' : 'savedLocally';
};

export const selectSyncStatus = createSelector(
  [selectStatus, selectQueuedCount, selectLastSyncedAt, selectSyncError],
  (status, pendingCount, lastSyncedAt, error) => ({
    status,
    label: STATUS_LABELS[status],
    pendingCount,
    lastSyncedAt,
    error,
  }),
);

/** While `isRestoring`, lists and totals cover only the records that have arrived. */
export const selectRestoreProgress = createSelector(
  [
    createLocalSelector(LOCAL_NAMES.hasCheckedProfile),
    createLocalSelector(LOCAL_NAMES.restoreProgress),
    selectSyncError,
  ],
  (hasCheckedProfile, progress, error) => ({
    isProfileKnown: hasCheckedProfile === true,
    isRestoring: !hasCheckedProfile || progress !== null,
    restoredCount: progress?.restoredCount ?? 0,
    totalCount: progress?.totalCount ?? 0,
    error,
  }),
);
