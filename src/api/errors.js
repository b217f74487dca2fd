import { UserFacingError } from '@chalkbill/core';

const MESSAGES_BY_CODE = {
  'account-disabled': 'This account has been suspended.',
  internal: 'Something went wrong. Try again.',
  'invalid-code': 'That code has expired. Ask for a new one.',
  'invalid-email': 'Enter a valid email address.',
  offline: 'Offline. Check your connection and try again.',
  'rate-limited': "That's too many tries for now. Wait a few minutes.",
  'recent-sign-in-required':
    'For your security, sign in again before changing your password.',
  timeout: 'That took too long. Check your connection and try again.',
  unauthenticated: 'Sign in again to continue.',
  unavailable: 'Chalkbill is busy right now. Try again in a moment.',
  'weak-password': 'Choose a longer password that is harder to guess.',
  'wrong-password':
    "That password doesn't match this email. Try again, or sign in with a code.",
};

export const createApiError = (code, cause) =>
  new UserFacingError(code, MESSAGES_BY_CODE[code], { cause });
