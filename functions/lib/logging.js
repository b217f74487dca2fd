import { UserFacingError } from '@chalkbill/core';

import { SettingError } from './settings.js';

// `stack` starts with the message, which may span lines.
const getStackFrames = ({ stack = '', message }) =>
  stack
    .replace(message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line))
    .map(line => line.trim());

// Messages are omitted: libraries quote addresses, job text and tokens in them.
const describeError = error => ({
  type: error.constructor.name,
  code: error.code,
  status: error.status ?? error.responseCode,
  detail: error instanceof SettingError ? error.message : undefined,
  stackFrames: getStackFrames(error),
  cause: error.cause && describeError(error.cause),
});

export const logFailure = ({ logger }, operation, error) =>
  logger.error(`${operation} failed`, { failure: describeError(error) });

/** A refusal is a UserFacingError with no `cause`: nothing is wrong on our side. */
export const logUnlessRefusal = (services, operation, error) => {
  if (!(error instanceof UserFacingError) || error.cause) {
    logFailure(services, operation, error);
  }
};
