import { UserFacingError } from '@chalkbill/core';
import { httpsCallable } from 'firebase/functions';

import { createApiError } from './errors.js';

// The SDK does not abort a request that times out, so a function with side
// effects gets longer than its own deadline on the server.
const TIMEOUTS_MS = {
  checkAccount: 30000,
  confirmEmail: 30000,
  deleteAccount: 550000,
  generateDocument: 130000,
  requestCode: 45000,
  reviseDocument: 130000,
  sendDocument: 130000,
  sync: 70000,
  transcribe: 100000,
  verifyCode: 30000,
  verifyPurchase: 70000,
};

const CODES_BY_SDK_CODE = {
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'unavailable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unavailable',
};

// The SDK reports a failed fetch as `internal` with HTTP status 0.
const isNetworkFailure = ({ code, message }) =>
  code === 'functions/internal' && message.endsWith('[0]');

const toUserFacingError = error => {
  if (error.details?.code) {
    const { code, message } = error.details;
    return new UserFacingError(code, message, { cause: error });
  }
  if (isNetworkFailure(error)) {
    return createApiError('offline', error);
  }
  return createApiError(CODES_BY_SDK_CODE[error.code] ?? 'internal', error);
};

// The SDK would send an `undefined` field as null.
const omitUndefinedFields = data => JSON.parse(JSON.stringify(data));

/** One async method for each callable. Every rejection is a UserFacingError. */
export const createFunctionsApi = firebaseFunctions => {
  const createMethod = (name, timeout) => {
    const callable = httpsCallable(firebaseFunctions, name, { timeout });
    return async (data = {}) => {
      try {
        return (await callable(omitUndefinedFields(data))).data;
      } catch (error) {
        throw toUserFacingError(error);
      }
    };
  };

  const methods = Object.fromEntries(
    Object.entries(TIMEOUTS_MS).map(([name, timeout]) => [
      name,
      createMethod(name, timeout),
    ]),
  );

  return {
    ...methods,
    async deleteAccount() {
      try {
        return await methods.deleteAccount();
      } catch (error) {
        // A retry after a lost reply finds the account already gone.
        if (error.code === 'account-deleted') {
          return {};
        }
        throw error;
      }
    },
  };
};
