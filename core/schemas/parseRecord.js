import { UserFacingError } from '../errors/index.js';
import { getRecordSchema } from './records.js';

// Replaces zod's technical text for rules that have no message of their own.
const getFallbackMessage = () =>
  "Some details aren't valid, so this wasn't saved.";

/** Returns the parsed `value`, or throws its first issue as a UserFacingError. */
export const parseWithSchema = (schema, value) => {
  const { success, data, error } = schema.safeParse(value, {
    error: getFallbackMessage,
  });
  if (!success) {
    const [{ message, path }] = error.issues;
    throw new UserFacingError('invalid-record', message, {
      cause: error,
      details: { path },
    });
  }
  return data;
};

export const parseRecord = (collection, record) =>
  parseWithSchema(getRecordSchema(collection, record), record);
