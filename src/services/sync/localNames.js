/** The names of the local values that sync reads and writes. */
export const LOCAL_NAMES = Object.freeze({
  clockOffsetMs: 'clockOffsetMs',
  cursor: 'syncCursor',
  entitlement: 'entitlement',
  hasCheckedProfile: 'hasCheckedProfile',
  lastSyncedAt: 'lastSyncedAt',
  pendingExportEvents: 'pendingExportEvents',
  releasedPhotoIds: 'releasedPhotoIds',
  restoreProgress: 'restoreProgress',
  usage: 'usage',
});
