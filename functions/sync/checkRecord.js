import {
  LIMITS,
  UserFacingError,
  countJsonBytes,
  parseRecord,
} from '@chalkbill/core';

/** Throws a UserFacingError that says why `record` cannot be stored. */
export const checkRecord = (collection, record) => {
  const maxBytes =
    collection === 'media' ? LIMITS.mediaRecordBytes : LIMITS.recordBytes;
  if (countJsonBytes(record) > maxBytes) {
    throw new UserFacingError(
      'record-too-large',
      `It's over the size limit of ${maxBytes / 1000} KB.`,
    );
  }
  parseRecord(collection, record);
};
