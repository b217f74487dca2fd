import { UserFacingError } from '@chalkbill/core';
import { HttpsError, onCall } from 'firebase-functions/https';

import { createAccountDeletedError, ensureMarker } from './accounts.js';
import { verifyRequestToken } from './authentication.js';
import { logUnlessRefusal } from './logging.js';
import { enforceRateLimit, getCallerAddress } from './rateLimits.js';
import {
  checkRequestDepth,
  checkRequestSize,
  parseRequest,
} from './validation.js';

const DEFAULT_MAX_REQUEST_BYTES = 10000;

// Any other UserFacingError code maps to 'failed-precondition'.
const STATUS_BY_CODE = {
  'account-deleted': 'unauthenticated',
  'free-limit': 'resource-exhausted',
  'in-progress': 'aborted',
  'invalid-argument': 'invalid-argument',
  'invalid-code': 'invalid-argument',
  'model-unavailable': 'unavailable',
  'not-found': 'not-found',
  'pro-required': 'permission-denied',
  'rate-limited': 'resource-exhausted',
  'send-failed': 'unavailable',
  'send-unknown': 'unknown',
  timeout: 'deadline-exceeded',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
};

// The client SDK alters `message`, so the app reads both values from `details`.
const toHttpsError = error => {
  if (!(error instanceof UserFacingError)) {
    return new HttpsError('internal', 'INTERNAL');
  }
  const { code, message } = error;
  const status = STATUS_BY_CODE[code] ?? 'failed-precondition';
  return new HttpsError(status, message, { code, message });
};

const authorizeRequest = async (services, request, access) => {
  if (access === 'public') {
    return {};
  }
  const { uid, email } = await verifyRequestToken(services, request);
  const status = await ensureMarker(services, uid);
  if (status !== 'active' && access !== 'anyAccount') {
    throw createAccountDeletedError();
  }
  return { uid, email };
};

/**
 * onCall decodes the body recursively before its handler runs, so deep nesting would
 * overflow the stack. A Proxy keeps the properties by which `callable` is deployed.
 */
const withDepthCheck = callable =>
  new Proxy(callable, {
    apply: (target, thisArgument, [request, response]) => {
      try {
        checkRequestDepth(request);
      } catch (error) {
        return response.status(400).json({ error: toHttpsError(error) });
      }
      return target(request, response);
    },
  });

/**
 * Wraps a definition in the checks that every callable shares.
 *
 * `access` is 'activeAccount', 'anyAccount' (also one whose deletion has begun)
 * or 'public' (no token). `handler` receives `{data, uid, email, services}`,
 * where `uid` and `email` come from the verified token alone.
 */
export const createCallable = (
  services,
  {
    name,
    schema,
    handler,
    options,
    access = 'activeAccount',
    maxRequestBytes = DEFAULT_MAX_REQUEST_BYTES,
  },
) => {
  const handleRequest = async request => {
    try {
      checkRequestSize(request.rawRequest, maxRequestBytes);
      const { uid, email } = await authorizeRequest(services, request, access);
      const data = parseRequest(schema, request.data);
      await enforceRateLimit(services, name, {
        account: uid,
        address: data.email,
        caller: getCallerAddress(request.rawRequest),
      });
      return await handler({ data, uid, email, services });
    } catch (error) {
      logUnlessRefusal(services, name, error);
      throw toHttpsError(error);
    }
  };
  return withDepthCheck(onCall(options, handleRequest));
};
