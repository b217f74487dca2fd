import { LIMITS } from '../schemas/index.js';

const advanceVersionVector = (versionVector, deviceId, updatedAt) =>
  Object.fromEntries(
    Object.entries({ ...versionVector, [deviceId]: updatedAt })
      .sort(([, left], [, right]) => right - left)
      .slice(0, LIMITS.versionVectorSize),
  );

/**
 * Stamps `record` as the successor of `previous` (null for a new record).
 * `versionVector` holds each device's latest stamp among the versions that this
 * one descends from, which tells a concurrent edit from a sequential one. It
 * extends the vector of `record` where there is one, because an editor's copy
 * may predate `previous`.
 */
export const stampRecord = (record, previous, { now, deviceId }) => {
  const updatedAt = previous ? Math.max(now, previous.updatedAt + 1) : now;
  return {
    ...record,
    updatedAt,
    deviceId,
    versionVector: advanceVersionVector(
      record.versionVector ?? previous?.versionVector,
      deviceId,
      updatedAt,
    ),
  };
};
