import { UserFacingError } from '@chalkbill/core';

const MESSAGES = {
  'storage-read':
    "Couldn't read the data on this phone. Nothing was changed. Try again.",
  'storage-write':
    "Couldn't save. This phone's storage may be full. Free some space and try again.",
  'value-too-large':
    'This is too large to save. Shorten the longest text and try again.',
  'unreadable-record':
    "This phone's copy is damaged and can't be opened. If it was backed up, syncing will bring it back.",
  'update-required':
    'Your data was saved by a newer version of Chalkbill. Update the app to open it.',
  'account-closed': "You've signed out. Sign in again to continue.",
};

export const createStorageError = (code, cause) =>
  new UserFacingError(code, MESSAGES[code], { cause });
