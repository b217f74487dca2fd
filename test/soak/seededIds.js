// Ids break ties in the merge, so a seed reproduces a schedule only if it also
// fixes them. `uuid` captures crypto.randomUUID on load: import this file first.
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

const createRandomUuid = crypto.randomUUID;
let activeRandom = null;

const createHexGroup = () =>
  activeRandom.nextInteger(0, 0xfffffff).toString(16).padStart(8, '0');

crypto.randomUUID = options =>
  activeRandom
    ? `${createHexGroup()}-0000-4000-8000-0000${createHexGroup()}`
    : createRandomUuid(options);
syncBuiltinESMExports();

export const runWithSeededIds = async (random, task) => {
  activeRandom = random;
  try {
    return await task();
  } finally {
    activeRandom = null;
  }
};
