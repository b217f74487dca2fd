import { createHash } from 'node:crypto';

/** A valid Firestore document id for any `parts`, with none of them in clear text. */
export const hashKey = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex');
