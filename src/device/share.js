import { Platform } from 'react-native';
import Share from 'react-native-share';
import { withErrorCode } from './errors.js';

// iOS activities that complete without the file reaching anyone.
const LOCAL_ACTIVITY =
  /^com\.apple\..*(CopyToPasteboard|Print|SaveToFiles|SaveToCameraRoll)$/;

const getIosResult = ({ success, message: activityType }) => {
  if (!success) {
    return 'cancelled';
  }
  return LOCAL_ACTIVITY.test(activityType) ? 'unknown' : 'shared';
};

const shareFiles = async ({ files, message }) => {
  const uris = files.map(file => file.uri);
  const response = await Share.open({
    // On Android `urls` lists only the apps that accept several files.
    ...(uris.length === 1 ? { url: uris[0] } : { urls: uris }),
    ...(message && { message }),
    type: files[0].mimeType,
    failOnCancel: false,
  });
  // Android reports a completed send and a cancel alike.
  return Platform.OS === 'ios' ? getIosResult(response) : 'unknown';
};

export const share = { shareFiles: withErrorCode('share-failed', shareFiles) };
