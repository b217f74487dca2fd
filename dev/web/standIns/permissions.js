import { UserFacingError } from '@chalkbill/core';

const STATUS_BY_STATE = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

const checkPermission = async name => {
  const { state } = await navigator.permissions.query({ name });
  return STATUS_BY_STATE[state];
};

const requestMicrophone = async () => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
};

// The file chooser stands in for the camera, so there is nothing to prompt for.
const requestCamera = async () =>
  (await checkPermission('camera')) === 'denied' ? 'denied' : 'granted';

const requestPermission = name =>
  name === 'microphone' ? requestMicrophone() : requestCamera();

export const requirePermission = async name => {
  if ((await requestPermission(name)) === 'denied') {
    throw new UserFacingError(
      'permission-denied',
      `Allow the ${name} in this site's settings, then try again.`,
    );
  }
};

export const permissions = {
  checkPermission,
  requestPermission,
  openSettings: async () =>
    // eslint-disable-next-line no-alert -- a page cannot open the browser's settings
    window.alert(
      'A phone opens its settings here. In a browser, use the icon beside the address bar.',
    ),
};
