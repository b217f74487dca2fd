import { deleteAccountRequestSchema } from '@chalkbill/core';

import { eraseAccount } from './lib/eraseAccount.js';

export const deleteAccount = {
  access: 'anyAccount',
  schema: deleteAccountRequestSchema,
  options: { timeoutSeconds: 540, memory: '512MiB' },
  handler: async ({ uid, services }) => {
    await eraseAccount(services, uid);
    return {};
  },
};
