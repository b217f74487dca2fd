import { UserFacingError } from '@chalkbill/core';
import { getErrorMessage } from './errorMessages.js';

test('returns the message of a UserFacingError', () => {
  expect(getErrorMessage(new UserFacingError('offline', 'Offline'))).toBe(
    'Offline',
  );
});

test('replaces a technical message', () => {
  expect(getErrorMessage(new TypeError('uid is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
