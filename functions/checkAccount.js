import { checkAccountRequestSchema } from '@chalkbill/core';

import { getMarkerRef } from './lib/accounts.js';

const DELETION_STATUSES = ['deleting', 'deleted'];

/**
 * Tells a phone that has no token for `uid` whether to erase its copy. Only a
 * marker proves a deletion: a missing Auth user could also mean a wrong project.
 */
export const checkAccount = {
  access: 'public',
  schema: checkAccountRequestSchema,
  handler: async ({ data, services }) => {
    const marker = await getMarkerRef(services.firestore, data.uid).get();
    return { isDeleted: DELETION_STATUSES.includes(marker.get('status')) };
  },
};
