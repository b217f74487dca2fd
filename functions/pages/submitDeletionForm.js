import {
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
} from '@chalkbill/core';

import { consumeCode, issueCode } from '../lib/codes.js';
import { eraseAccount } from '../lib/eraseAccount.js';
import { enforceRateLimit, getCallerAddress } from '../lib/rateLimits.js';
import { findUserByEmail } from '../lib/users.js';
import { parseRequest } from '../lib/validation.js';
import {
  deletionCodePage,
  deletionDonePage,
  deletionEmailPage,
  deletionNoAccountPage,
} from './deletionPages.js';
import { toErrorResponse } from './toErrorResponse.js';

const PURPOSE = 'deleteAccount';

const submitEmail = async (services, request) => {
  const { email } = parseRequest(requestCodeRequestSchema, request.body);
  // Shares requestCode's counters, so that the form adds no emails or guesses.
  await enforceRateLimit(services, 'requestCode', {
    address: email,
    caller: getCallerAddress(request),
  });
  await issueCode(services, { email, purpose: PURPOSE });
  return { page: deletionCodePage, email };
};

const submitCode = async (services, request) => {
  const { email, code } = parseRequest(verifyCodeRequestSchema, request.body);
  await consumeCode(services, { email, code, purpose: PURPOSE });

  const user = await findUserByEmail(services.auth, email);
  if (!user) {
    return { page: deletionNoAccountPage, email };
  }
  await eraseAccount(services, user.uid);
  return { page: deletionDonePage, email };
};

/** Handles either step of the form. A failure shows that step again, with its error. */
export const submitDeletionForm = async (services, request) => {
  const { email, code } = request.body ?? {};
  const hasCode = code !== undefined;
  try {
    return await (hasCode ? submitCode : submitEmail)(services, request);
  } catch (error) {
    return {
      ...toErrorResponse(services, error),
      page: hasCode ? deletionCodePage : deletionEmailPage,
      email: typeof email === 'string' ? email : '',
    };
  }
};
