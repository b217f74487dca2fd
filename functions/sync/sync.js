import { SYNC_PAGE, syncRequestSchema } from '@chalkbill/core';

import { readAccount, recordExportEvents } from '../lib/usage.js';
import { pullChanges } from './pullChanges.js';
import { pushChanges } from './pushChanges.js';
import { checkRequestFormat } from './syncState.js';

/** Pushes the caller's changes, then pulls one page. Repeating a call is harmless. */
export const sync = {
  schema: syncRequestSchema,
  maxRequestBytes: 3 * SYNC_PAGE.byteCount,
  options: { timeoutSeconds: 60, memory: '512MiB' },
  handler: async ({ data, uid, services }) => {
    checkRequestFormat(data.formatVersion);
    const { refusals, knownSequences } = await pushChanges(services, uid, data);
    await recordExportEvents(services, uid, data.exportEvents);
    const [page, account] = await Promise.all([
      pullChanges(services, uid, { cursor: data.cursor, knownSequences }),
      readAccount(services, uid),
    ]);
    return { ...page, refusals, account, serverTime: services.now() };
  },
};
