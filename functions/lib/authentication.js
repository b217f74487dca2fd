import { UserFacingError } from '@chalkbill/core';

import { createAccountDeletedError } from './accounts.js';

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
];

const createUnauthenticatedError = () =>
  new UserFacingError('unauthenticated', 'Sign in again to continue.');

/**
 * Returns the decoded ID token of a callable request. `request.auth` alone is
 * not enough: the framework accepts tokens of revoked and deleted users.
 */
export const verifyRequestToken = async ({ auth }, request) => {
  if (!request.auth) {
    throw createUnauthenticatedError();
  }
  try {
    const checkRevoked = true;
    return await auth.verifyIdToken(request.auth.rawToken, checkRevoked);
  } catch (error) {
    if (error.code === 'auth/user-not-found') {
      throw createAccountDeletedError();
    }
    if (INVALID_TOKEN_CODES.includes(error.code)) {
      throw createUnauthenticatedError();
    }
    throw error;
  }
};
