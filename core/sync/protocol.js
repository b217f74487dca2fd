import { z } from 'zod';
import { exportEventsSchema } from '../plans/index.js';
import { COLLECTIONS, idSchema } from '../schemas/index.js';

export const SYNC_FORMAT_VERSION = 1;

/** A request and a reply each carry at most one page of records. */
export const SYNC_PAGE = Object.freeze({
  recordCount: 100,
  byteCount: 1000000,
});

export const syncRequestSchema = z.strictObject({
  formatVersion: z.int().min(1),
  cursor: z.int().min(0),
  // Records are validated one by one, so that an invalid one refuses only itself.
  changes: z
    .array(
      z.strictObject({ collection: z.enum(COLLECTIONS), record: z.unknown() }),
    )
    .max(SYNC_PAGE.recordCount)
    .default([]),
  renumberIds: z.array(idSchema).max(SYNC_PAGE.recordCount).default([]),
  exportEvents: exportEventsSchema.default([]),
});

export const countJsonBytes = value =>
  new TextEncoder().encode(JSON.stringify(value)).length;
