import { LIMITS } from '../schemas/index.js';
import { stampRecord } from './stampRecord.js';

test('a stamp follows the version that it replaces when the clock is behind', () => {
  const stamped = stampRecord(
    {},
    { updatedAt: 900 },
    { now: 100, deviceId: 'a' },
  );

  expect(stamped.updatedAt).toBe(901);
});

test('a stale copy does not claim to descend from the stored version', () => {
  const stamped = stampRecord(
    { versionVector: { b: 1 } },
    { updatedAt: 50, versionVector: { b: 50 } },
    { now: 100, deviceId: 'a' },
  );

  expect(stamped.versionVector).toEqual({ a: 100, b: 1 });
});

test('a full version vector drops its oldest device', () => {
  let record = null;
  for (let index = 0; index <= LIMITS.versionVectorSize; index += 1) {
    record = stampRecord({}, record, {
      now: index,
      deviceId: `device-${index}`,
    });
  }

  expect(Object.keys(record.versionVector)).toHaveLength(
    LIMITS.versionVectorSize,
  );
  expect(record.versionVector).not.toHaveProperty('device-0');
});
