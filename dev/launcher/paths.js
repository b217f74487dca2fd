import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const resolveFromRoot = (...segments) =>
  path.join(ROOT_DIRECTORY, ...segments);

/** Accounts, records and mail that survive a restart. */
export const getDataDirectory = portOffset =>
  resolveFromRoot('.dev-data', `stack-${portOffset}`);

/**
 * Generated configuration, logs and caches. The path has no dot directory,
 * because the Functions emulator does not watch those.
 */
export const getRuntimeDirectory = portOffset =>
  resolveFromRoot('tmp', `stack-${portOffset}`);
