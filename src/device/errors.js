import { UserFacingError } from '@chalkbill/core';

const MESSAGES = {
  'camera-denied': 'Chalkbill needs the camera. Allow it in Settings.',
  'camera-unavailable': "This phone's camera isn't available.",
  'file-not-picked':
    "Couldn't open that file. Save it to this phone and try again.",
  'file-not-removed':
    "Couldn't remove a file from this phone. Please try again.",
  'file-not-saved':
    "Couldn't save the file. Free up some space on this phone and try again.",
  'file-unreadable': "Couldn't read that file.",
  'invalid-image': "That file isn't a picture. Choose a JPEG or PNG photo.",
  'microphone-denied': 'Chalkbill needs the microphone. Allow it in Settings.',
  'microphone-unavailable': "This phone's microphone isn't available.",
  'page-images-failed': "Couldn't make the pictures. Please try again.",
  'pdf-failed': "Couldn't make the PDF. Please try again.",
  'permission-failed':
    "Couldn't check this phone's permissions. Please try again.",
  'photo-failed':
    "Couldn't get that photo. If it's stored online, connect and try again.",
  'playback-failed': "Couldn't play that recording.",
  'purchase-failed':
    "The store couldn't complete the purchase. Check your payment method there and try again.",
  'recording-failed':
    "Couldn't record. Check that no call or other app is using the microphone.",
  'recording-lost': 'Nothing was recorded. Please try again.',
  'resize-failed': "Couldn't prepare that picture. Try another one.",
  'settings-unavailable':
    "Couldn't open Settings. Open it from your home screen.",
  'share-failed': "Couldn't open the share sheet. Please try again.",
  'store-unavailable':
    "Couldn't reach the store. Check your connection and that you're signed in to it.",
};

export const createDeviceError = (code, cause) =>
  new UserFacingError(code, MESSAGES[code], { cause });

/** Wraps an async `operation` so that a library error rejects as a UserFacingError with `code`. */
export const withErrorCode =
  (code, operation) =>
  async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      throw error instanceof UserFacingError
        ? error
        : createDeviceError(code, error);
    }
  };
