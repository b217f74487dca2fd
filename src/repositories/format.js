import { createStorageError } from './storageErrors.js';
import { UNREADABLE } from './valueStore.js';

/**
 * MIGRATIONS[n - 1] is `async (values, keys) => {}` and converts an account from
 * format n to n + 1. The app can be killed part-way, so each must be idempotent.
 * To change the shape of summaries, remove `keys.manifest`: the index is rebuilt.
 */
const MIGRATIONS = [];

const isFormatVersion = value => Number.isInteger(value) && value >= 1;

export const migrateAccount = async (values, keys, migrations = MIGRATIONS) => {
  const currentVersion = migrations.length + 1;
  const writeVersion = version =>
    values.writeValues([[keys.formatVersion, version]]);

  const storedVersion = await values.readValue(
    keys.formatVersion,
    isFormatVersion,
  );
  if (storedVersion === null) {
    await writeVersion(currentVersion);
    return;
  }
  if (storedVersion === UNREADABLE) {
    throw createStorageError('storage-read');
  }
  if (storedVersion > currentVersion) {
    throw createStorageError('update-required');
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - 1](values, keys);
    await writeVersion(version + 1);
  }
};
