// An attempt is {requestId, fingerprint, status}, stored from before the request until its outcome is known.
// 'unconfirmed': our server's reply is missing, and a retry with the same requestId is idempotent.
// 'unknown': the mail server's reply is missing, and that requestId never sends again.
import { createId } from '@chalkbill/core';

import { runTransaction, selectLocalValue } from '../../store/index.js';
import { getEmailAttemptName } from './localNames.js';

const NOT_SENT_CODES = [
  'document-changed',
  'free-limit',
  'invalid-argument',
  'not-found',
  'pro-required',
  'rate-limited',
  'recipient-refused',
  'send-failed',
  'unauthenticated',
];

/** Whether `error`, from sendDocument, proves that the request sent no email. */
export const isDefiniteFailure = error => NOT_SENT_CODES.includes(error.code);

export const selectEmailAttemptStatus = (state, target) =>
  selectLocalValue(state, getEmailAttemptName(target))?.status ?? null;

/**
 * Different content takes a new requestId: under the previous one the server
 * would replay its result, and report an email that never left.
 */
export const startEmailAttempt = (target, { fingerprint, isResend }) =>
  runTransaction(transaction => {
    const name = getEmailAttemptName(target);
    const previousAttempt = transaction.getLocal(name);
    const isRetry = !isResend && previousAttempt?.fingerprint === fingerprint;
    const attempt = {
      requestId: isRetry ? previousAttempt.requestId : createId(),
      fingerprint,
      status: 'unconfirmed',
    };
    transaction.setLocal(name, attempt);
    return {
      attempt,
      previousAttempt,
      isRetry,
      startedAt: transaction.getClock().now,
    };
  });
