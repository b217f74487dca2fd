import { requestCodeRequestSchema } from '@chalkbill/core';

import { issueCode } from './lib/codes.js';

// Never looks the address up, so neither reply nor timing reveals an account.
export const requestCode = {
  access: 'public',
  schema: requestCodeRequestSchema,
  handler: async ({ data, services }) => {
    await issueCode(services, { email: data.email, purpose: 'signIn' });
    return {};
  },
};
