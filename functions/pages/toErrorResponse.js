import { UserFacingError } from '@chalkbill/core';

import { logUnlessRefusal } from '../lib/logging.js';

const STATUS_BY_CODE = { 'rate-limited': 429, 'send-failed': 503 };

/** Logs `error` and returns the HTTP status and the message to display. */
export const toErrorResponse = (services, error) => {
  logUnlessRefusal(services, 'pages', error);
  return error instanceof UserFacingError
    ? { status: STATUS_BY_CODE[error.code] ?? 400, error: error.message }
    : { status: 500, error: 'Something went wrong. Try again in a moment.' };
};
