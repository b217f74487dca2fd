import { UserFacingError } from '@chalkbill/core';

/** Applies the server's `schema` on the phone, so that a bad request is never uploaded. */
export const parseRequest = (schema, request) => {
  const { data, error } = schema.safeParse(request);
  if (error) {
    throw new UserFacingError('invalid-argument', error.issues[0].message, {
      cause: error,
    });
  }
  return data;
};
