import { UserFacingError } from '@chalkbill/core';

const MAX_REQUEST_DEPTH = 16;

const UNREADABLE_MESSAGE =
  "We couldn't read that request. Update the app and try again.";

const isDeeperThan = (value, maxDepth) =>
  typeof value === 'object' &&
  value !== null &&
  (maxDepth === 0 ||
    Object.values(value).some(child => isDeeperThan(child, maxDepth - 1)));

export const checkRequestSize = ({ rawBody }, maxRequestBytes) => {
  if (rawBody.length > maxRequestBytes) {
    throw new UserFacingError('invalid-argument', "That's too large to send.");
  }
};

export const checkRequestDepth = ({ body }) => {
  if (isDeeperThan(body?.data, MAX_REQUEST_DEPTH)) {
    throw new UserFacingError('invalid-argument', UNREADABLE_MESSAGE);
  }
};

/** Parses `data`. Messages declared on `schema` reach the user; zod's own do not. */
export const parseRequest = (schema, data) => {
  const result = schema.safeParse(data ?? {}, {
    error: () => UNREADABLE_MESSAGE,
  });
  if (!result.success) {
    throw new UserFacingError(
      'invalid-argument',
      result.error.issues[0].message,
    );
  }
  return result.data;
};
