import { SYNC_FORMAT_VERSION, UserFacingError } from '@chalkbill/core';

const INITIAL_STATE = {
  formatVersion: SYNC_FORMAT_VERSION,
  sequence: 0,
  recordCount: 0,
  documentCount: 0,
};

const createUpdateRequiredError = () =>
  new UserFacingError(
    'update-required',
    'Update Chalkbill to keep syncing. Your changes are safe on this phone.',
  );

export const checkRequestFormat = formatVersion => {
  if (formatVersion > SYNC_FORMAT_VERSION) {
    throw new UserFacingError(
      'unavailable',
      "Sync isn't ready for this version of Chalkbill yet. Your changes are safe on this phone.",
    );
  }
};

/** Refuses an account stored in a newer format, so that it is never overwritten. */
export const parseSyncState = storedState => {
  const state = { ...INITIAL_STATE, ...storedState };
  if (state.formatVersion > SYNC_FORMAT_VERSION) {
    throw createUpdateRequiredError();
  }
  return state;
};
