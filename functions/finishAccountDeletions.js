import { onSchedule } from 'firebase-functions/scheduler';

import { eraseAccount } from './lib/eraseAccount.js';

/** Completes deletions that a crash or timeout interrupted and nobody retried. */
export const createFinishAccountDeletions = (services, options) =>
  onSchedule(
    {
      ...options,
      schedule: 'every 60 minutes',
      timeoutSeconds: 1800,
      memory: '512MiB',
    },
    async () => {
      const markers = await services.firestore
        .collection('accounts')
        .where('status', '==', 'deleting')
        .get();
      for (const marker of markers.docs) {
        await eraseAccount(services, marker.id);
      }
    },
  );
