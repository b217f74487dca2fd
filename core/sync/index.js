export {
  isLostEdit,
  isSameVersion,
  isUndeletion,
  listChangedFields,
} from './conflicts.js';
export { getNumbering, mergeRecords } from './mergeRecords.js';
export {
  SYNC_FORMAT_VERSION,
  SYNC_PAGE,
  countJsonBytes,
  syncRequestSchema,
} from './protocol.js';
export { stampRecord } from './stampRecord.js';
export {
  JOB_FILE_RETENTION_DAYS,
  createTombstone,
  reconcileRecords,
  supersedeContent,
} from './tombstones.js';
