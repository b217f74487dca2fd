import { UserFacingError } from '@chalkbill/core';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

/** Returns text that is safe to show; technical messages never reach the UI. */
export const getErrorMessage = error =>
  error instanceof UserFacingError ? error.message : GENERIC_MESSAGE;
