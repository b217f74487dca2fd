import { confirmEmailRequestSchema } from '@chalkbill/core';

import { consumeCode } from './lib/codes.js';

// Separate from verifyCode: the client SDK omits a token that it cannot refresh,
// and verifyCode would then take the owner for a new claimant and drop the password.
export const confirmEmail = {
  schema: confirmEmailRequestSchema,
  handler: async ({ data: { code }, uid, email, services }) => {
    await consumeCode(services, { email, code, purpose: 'signIn' });
    // Restates `email`, so that only the proven address is marked verified.
    await services.auth.updateUser(uid, { email, emailVerified: true });
    return {};
  },
};
