// What a device can conclude when `merged` replaces its `local` version.
import isEqual from 'fast-deep-equal';
import { getContent, mergeRecords } from './mergeRecords.js';

// Fields that the app maintains. A difference in them alone is not a user's edit.
const METADATA_FIELDS = [
  'createdAt',
  'updatedAt',
  'deviceId',
  'versionVector',
  'useCount',
  'lastUsedAt',
];

const getSeenStamp = (record, deviceId) =>
  record.versionVector?.[deviceId] ?? 0;

const hasEqualContent = (left, right, omittedFields) =>
  isEqual(getContent(left, omittedFields), getContent(right, omittedFields));

/** The fields of `local`'s content that have another value in `merged`. */
export const listChangedFields = (local, merged) =>
  Object.keys(getContent(local, METADATA_FIELDS)).filter(
    field => !isEqual(local[field], merged[field]),
  );

/** Whether `local` is an edit by `deviceId` that the author of `merged` never saw. */
export const isLostEdit = (local, merged, deviceId) =>
  !local.deleted &&
  local.deviceId === deviceId &&
  getSeenStamp(merged, deviceId) < getSeenStamp(local, deviceId) &&
  listChangedFields(local, merged).length > 0;

/** Whether `merged` overrides the deletion by `deviceId`, or is `local` undeleted. */
export const isUndeletion = (local, merged, deviceId) =>
  local.deleted
    ? local.deviceId === deviceId && !merged.deleted
    : merged.updatedAt > local.updatedAt &&
      hasEqualContent(local, merged, ['updatedAt']);

/** Equality that ignores the order of activity entries. */
export const isSameVersion = (left, right) =>
  isEqual(mergeRecords(left, left), mergeRecords(right, right));
