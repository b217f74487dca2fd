import {
  selectAccountUid,
  selectIsOnline,
  selectLocalValue,
  selectQueueRevision,
  selectSession,
  selectStorageProblems,
  selectSyncFailureCount,
} from '../../store/index.js';
import { LOCAL_NAMES } from './localNames.js';
import { syncNow } from './runSync.js';

// Long enough for the writes of one user action to share a request.
const CHANGE_DELAY_MS = 300;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300000;

// Jitter keeps phones that failed together from retrying together.
const getRetryDelayMs = failureCount =>
  Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  ) *
  (0.5 + Math.random() / 2);

const selectTriggers = state => ({
  canSync:
    selectAccountUid(state) !== null &&
    selectIsOnline(state) &&
    !selectSession(state).isSignInLost,
  failureCount: selectSyncFailureCount(state),
  queueRevision: selectQueueRevision(state),
  exportEventCount:
    selectLocalValue(state, LOCAL_NAMES.pendingExportEvents)?.length ?? 0,
  problemCount: selectStorageProblems(state).length,
});

const hasNewWork = (previous, current) =>
  ['queueRevision', 'exportEventCount', 'problemCount'].some(
    name => current[name] > previous[name],
  );

/**
 * Syncs now, after each change and on reconnect, and retries with back-off.
 * Returns `{requestSync, stop}`; call `requestSync` on returning to the foreground.
 */
export const startSyncScheduler = store => {
  let triggers = selectTriggers(store.getState());
  let timerId = null;

  const cancelTimer = () => {
    clearTimeout(timerId);
    timerId = null;
  };

  const requestSync = () => {
    cancelTimer();
    if (triggers.canSync) {
      store.dispatch(syncNow());
    }
  };

  const scheduleSync = delayMs => {
    cancelTimer();
    timerId = setTimeout(requestSync, delayMs);
  };

  const unsubscribe = store.subscribe(() => {
    const previous = triggers;
    triggers = selectTriggers(store.getState());
    if (triggers.canSync && !previous.canSync) {
      requestSync();
    } else if (triggers.failureCount > previous.failureCount) {
      scheduleSync(getRetryDelayMs(triggers.failureCount));
    } else if (hasNewWork(previous, triggers)) {
      scheduleSync(CHANGE_DELAY_MS);
    }
  });

  requestSync();
  return {
    requestSync,
    stop: () => {
      unsubscribe();
      cancelTimer();
    },
  };
};
