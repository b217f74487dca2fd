export { LOCAL_NAMES } from './localNames.js';
export { dismissNotice, runNoticeAction } from './noticeActions.js';
export { removeUnreadableRecord } from './removeUnreadableRecord.js';
export { renumberDocument, syncNow } from './runSync.js';
export { startSyncScheduler } from './scheduler.js';
export {
  isConnectionError,
  selectLastSyncedAt,
  selectRestoreProgress,
  selectSyncNotices,
  selectSyncStatus,
} from './selectors.js';
export { syncDocument } from './syncDocument.js';
